export { default } from "@dictation/app/screens/ServerLink";
