import HMRClient from 'metro-runtime/src/modules/HMRClient';

/** Reloads the page when Metro reports a changed module. */
export const enableLiveReload = () => {
  const client = new HMRClient(`ws://${window.location.host}/hot`);
  const entryPoints = [document.querySelector('script[src]').src];
  client.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  client.on('update', ({ isInitialUpdate, modified }) => {
    if (!isInitialUpdate && modified.length > 0) {
      window.location.reload();
    }
  });
};
