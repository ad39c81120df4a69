/**
 * Lets a test cut a browser profile off from the API and its socket, while the app itself can still
 * be reloaded. Call it before the profile's first page loads.
 */
export async function createApiBlocker(context, apiUrl) {
  const openSockets = new Set();
  let isBlocked = false;

  await context.route(`${apiUrl}/**`, (route) =>
    isBlocked ? route.abort('internetdisconnected') : route.continue(),
  );
  await context.routeWebSocket(/\/live$/, (socket) => {
    if (isBlocked) return socket.close();
    openSockets.add(socket);
    return socket.connectToServer();
  });

  return {
    async blockApi() {
      isBlocked = true;
      await Promise.all([...openSockets].map((socket) => socket.close()));
      openSockets.clear();
    },
    unblockApi() {
      isBlocked = false;
    },
  };
}
