/** Embeds the page in itself, so that the app measures a phone-sized window. */
function showPhoneFrame(root: HTMLElement): void {
  const { content } = document.getElementById('desktop') as HTMLTemplateElement;
  content.querySelector('iframe')?.setAttribute('src', location.href);
  root.replaceWith(content);
}

const root = document.getElementById('root') as HTMLElement;
if (matchMedia('(pointer: fine) and (min-width: 600px)').matches) {
  showPhoneFrame(root);
} else {
  // A static import would load the app twice on a desktop.
  import('./startApp').then(({ startApp }) => startApp(root));
}
