import { Children, Fragment } from "react";

import { useTheme } from "../../Theme/theme";
import Card from "../Card/Card";
import Divider from "../Divider/Divider";

/** A card that pads its rows horizontally and separates them with dividers. */
export default function RowGroup({ children, style }) {
  const { spacing } = useTheme();
  return (
    <Card padded={false} style={[{ paddingHorizontal: spacing.lg }, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
