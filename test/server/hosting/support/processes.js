import { createTestChat } from "../../../support/chatFixtures.js";
import { createHttpClient } from "../../../support/httpClient.js";
import { startServerProcess } from "../../../support/serverProcess.js";

/** createTestChat, with a production process on `server`'s database and the teacher's `client` for it. */
export async function startChatProcess(server, testContext, environment) {
  const chat = await createTestChat(server);
  await server.runDueJobs();
  const serverProcess = await startServerProcess({
    ...server.environment,
    PORT: "0",
    ...environment,
  });
  testContext.after(() => serverProcess.stop("SIGKILL"));
  const client = createHttpClient(serverProcess.url, chat.teacher.client.getAccessToken);
  return { ...chat, serverProcess, client };
}
