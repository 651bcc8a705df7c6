export { redirectSystemPath } from "@dictation/app/services/office/signInPage";
