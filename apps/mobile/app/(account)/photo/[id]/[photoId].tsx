export { default } from "@dictation/app/screens/Photo";
