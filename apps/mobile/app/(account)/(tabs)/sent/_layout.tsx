import { tabStack } from "@dictation/app/components/TabStack";

export default tabStack("Sent");
