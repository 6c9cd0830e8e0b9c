// React's development build copies changed props to the browser's Performance panel. It enumerates
// typed arrays, so an edit to a large route would freeze the page for minutes. React looks for
// console.timeStamp once, so this module must load before react-dom does.
Reflect.deleteProperty(console, 'timeStamp');
