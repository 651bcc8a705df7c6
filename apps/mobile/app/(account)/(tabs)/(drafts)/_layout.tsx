import { tabStack } from "@dictation/app/components/TabLayouts";

export default tabStack("Drafts");
