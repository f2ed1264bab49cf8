/** Many browsers have no share sheet; those copy the text. */
export const shareText = async (title, text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { copied: true };
  }
  await navigator.share({ title, text }).catch((error) => {
    // The person closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return { copied: false };
};
