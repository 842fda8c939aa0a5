const DESKTOP_QUERY = '(min-width: 600px) and (min-height: 500px)';

const parameters = new URLSearchParams(location.search);

function showTemplate(id) {
  document.body.append(document.importNode(document.getElementById(id).content, true));
}

// The iframe gives the app a phone-sized window, which its layout and its sheets measure.
function showDesktop() {
  showTemplate('desktop-template');
  const frame = document.querySelector('iframe');
  frame.src = `?fullscreen&${parameters}`;

  const sendCommand = (command, value) => frame.contentWindow.postMessage({ command, value }, '*');
  for (const button of document.querySelectorAll('[data-command]')) {
    button.addEventListener('click', () => sendCommand(button.dataset.command));
  }

  const checkbox = document.querySelector('input');
  const sendWriteFailure = () => sendCommand('setWriteFailure', checkbox.checked);
  checkbox.addEventListener('change', sendWriteFailure);
  frame.addEventListener('load', sendWriteFailure);
}

if (matchMedia(DESKTOP_QUERY).matches && !parameters.has('fullscreen')) {
  showDesktop();
} else {
  showTemplate('app-template');
}
