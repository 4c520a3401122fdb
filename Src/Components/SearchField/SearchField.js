import IconButton from "../IconButton/IconButton";
import TextField from "../TextField/TextField";
import useStyles from "./SearchFieldStyles";

export default function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  ...inputProps
}) {
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      onPress={() => onChangeText("")}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      label={label}
      hideLabel
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      inputStyle={styles.input}
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}
