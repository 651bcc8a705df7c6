export { default } from "@dictation/app/screens/SentDetail";
