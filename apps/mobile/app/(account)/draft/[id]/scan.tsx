export { default } from "@dictation/app/screens/ScanBarcode";
