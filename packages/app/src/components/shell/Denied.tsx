import type { ReactNode } from "react";
import { platformInfo } from "../../services/device/platformInfo";
import { reportProblem } from "../../state/session/problems";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Layout";
import { Txt } from "../../ui/Txt";

/** Explains a permission that was denied, and leads to where it can be granted. */
export function Denied({ title, reason }: { title: string; reason: string }): ReactNode {
  return (
    <Card edge="caution">
      <Txt role="heading" kind="title">
        {title}
      </Txt>
      <Txt kind="detail" color="muted">
        {reason} {platformInfo.permissionHelp}
      </Txt>
      <Button
        label="Open settings"
        onPress={() => platformInfo.openSettings().catch(reportProblem)}
      />
    </Card>
  );
}
