export function downloadTextFile(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  // Safari starts the download after this task has ended.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
