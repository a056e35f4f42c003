/** Resolves the text of a file that the user chooses, or `null` on cancel. */
export const chooseFileText = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0].text());
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Opens a fake PDF, which holds HTML, in a new tab. Downloads any other file. */
export const presentFile = ({ fileName, text }) => {
  const isPdf = fileName.endsWith('.pdf');
  const type = isPdf ? 'text/html;charset=utf-8' : 'application/json';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(link, isPdf ? { target: '_blank' } : { download: fileName });
  link.click();
};
