import { View } from "react-native";

import Avatar from "../../Components/Avatar/Avatar";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import Notice from "../../Components/Notice/Notice";
import { useProfilePhoto } from "../../Hooks/Account/useProfilePhoto";
import useStyles from "./EditProfileStyles";

export default function PhotoEditor({ me, isOnline }) {
  const styles = useStyles();
  const { isUploading, isRemoving, failure, choosePhoto, removePhoto } = useProfilePhoto();
  const chooseLabel = me.photoUrl ? "Change photo" : "Add a photo";

  return (
    <Card style={styles.photoCard}>
      <Avatar person={me} size={104} style={styles.avatar} />
      <View style={styles.photoActions}>
        <Button
          variant="outline"
          size="medium"
          icon="image-outline"
          label={isOnline ? chooseLabel : "Needs a connection"}
          loading={isUploading}
          disabled={!isOnline || isRemoving}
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
