import { useQuery } from "@tanstack/react-query";
import { HOME_QUERY } from "@/services/cache/queries";

export function useTabItems() {
  const { data: home } = useQuery(HOME_QUERY);
  return [
    { name: "Diary", icon: "book" },
    { name: "Attendance", icon: "checkbox" },
    { name: "Activities", icon: "images" },
    { name: "Chat", icon: "chatbubbles", unreadCount: home?.unread_chat_count },
    { name: "Broadcasts", icon: "megaphone", unreadCount: home?.unread_broadcast_count },
  ];
}
