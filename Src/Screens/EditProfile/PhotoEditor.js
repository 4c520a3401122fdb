import { View } from "react-native";

import Avatar from "../../Components/Avatar/Avatar";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import Dialog from "../../Components/Dialog/Dialog";
import Notice from "../../Components/Notice/Notice";
import { useProfilePhoto } from "../../Hooks/Account/useProfilePhoto";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./EditProfileStyles";

export default function PhotoEditor({ me }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isUploading, failure, choosePhoto, confirmRemoval, dialogProps } = useProfilePhoto();

  return (
    <Card style={styles.photoCard}>
      <Avatar person={me} size={104} style={styles.avatar} />
      <View style={styles.photoActions}>
        <OnlineButton
          variant="outline"
          size="medium"
          icon="image-outline"
          label={me.photoUrl ? "Change photo" : "Add a photo"}
          loading={isUploading}
          onPress={choosePhoto}
        />
        {me.photoUrl && (
          <Button
            variant="destructiveText"
            label="Remove photo"
            disabled={!isOnline || isUploading}
            onPress={confirmRemoval}
          />
        )}
      </View>
      {failure && (
        <Notice
          message={failure.message}
          actionLabel={failure.retry && "Retry"}
          onAction={failure.retry}
        />
      )}
      <Dialog {...dialogProps} />
    </Card>
  );
}
