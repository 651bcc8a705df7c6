export { default } from "@dictation/app/screens/Sent";
