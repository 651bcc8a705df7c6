export { default } from "@dictation/app/screens/Drafts";
