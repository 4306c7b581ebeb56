// A worker's timer keeps its rate while the tab is hidden, for example behind the phone preview.
setInterval(() => postMessage(null), 1000 / 30);
