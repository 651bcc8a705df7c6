export { redirectSystemPath } from "@dictation/app/services/signInPage";
