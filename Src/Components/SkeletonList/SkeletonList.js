import { memo } from "react";
import { View } from "react-native";

import Card from "../Card/Card";
import RowGroup from "../RowGroup/RowGroup";
import Skeleton from "../Skeleton/Skeleton";
import useStyles from "./SkeletonListStyles";

function SkeletonRow({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Skeleton width={36} height={36} />
      <View style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="40%" height={8} />
      </View>
    </View>
  );
}

function SkeletonList({ count = 3, variant = "card", style }) {
  const styles = useStyles();
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.stack, style]}>
      {variant === "row" ? (
        <RowGroup>
          {indexes.map((index) => (
            <SkeletonRow key={index} style={styles.listRow} />
          ))}
        </RowGroup>
      ) : (
        indexes.map((index) => (
          <Card key={index} style={styles.stack}>
            <SkeletonRow />
            <Skeleton />
            <Skeleton width="70%" />
          </Card>
        ))
      )}
    </View>
  );
}

export default memo(SkeletonList);
