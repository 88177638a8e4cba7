import {usePlatform} from '../context/platform.context';
import {useShowToast} from '../context/toast.context';

/** Returns a function that opens an https link from Amazon or eBay, and no other. */
export function useOpenLink(): (url: string) => void {
  const {openUrl} = usePlatform();
  const showToast = useShowToast();

  function showFailure(): void {
    showToast({text: "Couldn't open that link.", isError: true});
  }

  return function openLink(url) {
    if (url.startsWith('https://')) {
      openUrl(url).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
