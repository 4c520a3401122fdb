/** `file` is the `Blob` that the user picks; null cancels the picker. */
export function createFakePhotoPicker() {
  return {
    file: null,
    async pickPhoto() {
      return this.file && { file: this.file, byteCount: this.file.size };
    },
  };
}
