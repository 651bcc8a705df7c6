export { default } from "@dictation/app/screens/Settings";
