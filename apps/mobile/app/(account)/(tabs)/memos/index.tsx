export { default } from "@dictation/app/screens/Memos";
