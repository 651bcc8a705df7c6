export { default } from "@dictation/app/screens/SignIn";
