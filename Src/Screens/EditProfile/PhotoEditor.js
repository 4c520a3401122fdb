import { View } from "react-native";

import Avatar from "../../Components/Avatar/Avatar";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import Notice from "../../Components/Notice/Notice";
import { useProfilePhoto } from "../../Hooks/Account/useProfilePhoto";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./EditProfileStyles";

export default function PhotoEditor({ me }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isUploading, isRemoving, failure, choosePhoto, removePhoto } = useProfilePhoto();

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
          disabled={isRemoving}
          onPress={choosePhoto}
        />
        {me.photoUrl && (
          <Button
            variant="destructiveText"
            label="Remove photo"
            loading={isRemoving}
            disabled={!isOnline || isUploading}
            onPress={removePhoto}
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
    </Card>
  );
}
