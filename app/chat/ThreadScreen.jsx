import { ThreadView } from "@/components/chat/ThreadView";

export function ThreadScreen({ route: { params } }) {
  return <ThreadView key={params.guardianId} guardianId={params.guardianId} leading="back" />;
}
