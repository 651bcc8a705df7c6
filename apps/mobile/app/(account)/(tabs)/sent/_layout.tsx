import { tabStack } from "@dictation/app/components/shell/TabLayouts";

export default tabStack("Sent");
