/** Resolves the bytes of a file that the user chooses, or `null` on cancel. */
export const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = async () =>
      resolve(new Uint8Array(await input.files[0].arrayBuffer()));
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Opens a fake PDF, which holds HTML, in a new tab. Downloads a backup. */
export const presentFile = ({ fileName, bytes }) => {
  const isPdf = fileName.endsWith('.pdf');
  const type = isPdf ? 'text/html;charset=utf-8' : 'application/zip';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(link, isPdf ? { target: '_blank' } : { download: fileName });
  link.click();
};

/** Lets the page paint, as a native file call does. A paused clock would stop a timer. */
export const waitForNextTask = () =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
