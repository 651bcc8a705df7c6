export { default } from "@dictation/app/screens/Send";
