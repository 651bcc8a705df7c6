export { default } from "@dictation/app/screens/Details";
