import { CameraView, useCameraPermissions, type BarcodeType } from "expo-camera";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../ui/Button";
import { Denied } from "./Denied";

interface ScannerProps extends PropsWithChildren {
  types: BarcodeType[];
  /** Called for each reading. The browser's camera keeps the first function that it is given. */
  onRead(code: string): void;
  onClose(): void;
}

/** A full-screen camera over a panel. Without a camera, it sends the user back to typing. */
export function Scanner({ types, onRead, onClose, children }: ScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const unavailable = broken || permission?.granted === false;
  return (
    <Modal aria-label="Scanner" animationType="slide" onRequestClose={onClose}>
      <View style={styles.screen}>
        {permission?.granted && !broken ? (
          <CameraView
            style={{ flex: 1 }}
            barcodeScannerSettings={{ barcodeTypes: types }}
            // On Android, `data` is a display form that may leave parts of the code out.
            onBarcodeScanned={({ raw, data }) => onRead(raw || data)}
            onMountError={() => setBroken(true)}
          />
        ) : null}
        <View style={styles.panel}>
          {unavailable ? (
            <Denied title="The camera is not available" reason="Scanning needs the camera." />
          ) : (
            children
          )}
          <Button
            look="soft"
            label={unavailable ? "Type it instead" : "Cancel"}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, justifyContent: "flex-end", backgroundColor: theme.colors.page },
  panel: {
    gap: theme.space.md,
    padding: theme.space.lg,
    paddingBottom: theme.space.lg + runtime.insets.bottom,
  },
}));
