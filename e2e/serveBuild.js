import { once } from "node:events";
import http from "node:http";
import serve from "serve-handler";

/** Serves dist/ to this computer only, on a free port and with no special headers. */
export async function serveBuild() {
  const server = http.createServer((request, response) =>
    serve(request, response, { public: "dist" }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
