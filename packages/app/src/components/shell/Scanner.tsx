import { CameraView, useCameraPermissions, type BarcodeType } from "expo-camera";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../ui/Button";
import { Line } from "../../ui/Layout";
import { Page } from "../../ui/Page";
import { isTall } from "../../ui/theme";
import { Denied } from "./Denied";

interface ScannerProps extends PropsWithChildren {
  types: BarcodeType[];
  /** Called for each reading. The browser's camera keeps the first function that it is given. */
  onRead(code: string, type: string): void;
  onRestart?(): void;
  onClose(): void;
  /** Leads to where the code can be typed, if closing does not. */
  onType?(): void;
  /** The camera's height, as a multiple of the panel's. */
  cameraShare?: number;
}

/** The camera over a panel that fills downwards, so that nothing in it moves as codes come in. */
export function ScannerView({
  types,
  onRead,
  onRestart,
  onClose,
  onType = onClose,
  cameraShare,
  children,
}: ScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  if (broken || permission?.granted === false) {
    return (
      <Page footer={<Button look="soft" label="Type it instead" onPress={onType} />}>
        <Denied title="The camera is not available" reason="Scanning needs the camera." />
      </Page>
    );
  }
  return (
    <>
      <View style={styles.camera(cameraShare)}>
        {permission && (
          <CameraView
            style={{ flex: 1 }}
            barcodeScannerSettings={{ barcodeTypes: types }}
            // On Android, `data` is a display form that may leave parts of the code out.
            onBarcodeScanned={({ raw, data, type }) => onRead(raw || data, type)}
            onMountError={() => setBroken(true)}
          />
        )}
      </View>
      <Page
        footer={
          <Line>
            <Button fill look="soft" label="Cancel" onPress={onClose} />
            {onRestart && <Button fill look="soft" label="Scan again" onPress={onRestart} />}
          </Line>
        }
      >
        <View style={styles.panel}>{children}</View>
      </Page>
    </>
  );
}

/** The same over the whole screen. */
export function Scanner(scanner: ScannerProps): ReactNode {
  return (
    <Modal aria-label="Scanner" animationType="slide" onRequestClose={scanner.onClose}>
      <View style={styles.screen}>
        <ScannerView cameraShare={2} {...scanner} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.page },
  camera: (share?: number) => ({
    flex: share ?? (isTall(runtime.screen) ? 1.1 : 0.6),
    backgroundColor: theme.colors.well,
  }),
  panel: { gap: theme.space.sm },
}));
