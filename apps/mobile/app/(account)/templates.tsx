export { default } from "@dictation/app/screens/TemplatePicker";
