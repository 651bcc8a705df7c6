export { TabBar as default } from "@dictation/app/components/shell/TabLayouts";
