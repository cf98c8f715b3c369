// A wide window gets simulator.html, which holds the app in a phone-sized frame: the app's sheets
// and window size are then a phone's. In a small window the app is the whole page.
if (window === window.top) {
  const wide = matchMedia('(min-width: 760px) and (min-height: 500px)');
  const route = () => {
    const isFramed = wide.matches && new URLSearchParams(location.search).get('panel') !== '0';
    const path = isFramed ? '/simulator.html' : '/';
    if (location.pathname !== path) location.replace(path + location.search);
  };
  route();
  wide.addEventListener('change', route);
}
