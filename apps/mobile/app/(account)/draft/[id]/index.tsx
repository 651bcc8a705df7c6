export { default } from "@dictation/app/screens/Recorder";
