import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useMe, useSession } from "@/features/session/session";
import { RequestForm } from "./RequestForm";

export function RequestScreen(): ReactNode {
  const { role, status } = useMe();
  const waiting = useSession(({ activity }) => activity?.request?.state === "waiting");
  // Home says why.
  if (role !== "student" || status === "suspended") return <Redirect href="/" />;
  return waiting ? <Redirect href="/waiting" /> : <RequestForm />;
}
