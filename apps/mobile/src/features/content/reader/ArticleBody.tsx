import { type ReactNode, useState } from "react";
import { Text } from "@/components/Text";
import { ContactSheet } from "@/features/crisis/ContactSheet";
import { reachContact } from "@/features/crisis/reachContact";
import type { Contact } from "@/lib/links";
import { FollowLink } from "./followLink";
import { SkeletonLines } from "./SkeletonLines";
import { useTypesetter } from "./useTypesetter";

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const { data: Typeset, failureCount } = useTypesetter();
  const [unreached, setUnreached] = useState<Contact | null>(null);

  async function follow(contact: Contact): Promise<void> {
    if (!(await reachContact(contact))) setUnreached(contact);
  }

  if (!Typeset) return failureCount > 0 ? <Text variant="reading">{markdown}</Text> : <SkeletonLines />;
  return (
    <FollowLink value={follow}>
      <Typeset markdown={markdown} />
      {unreached && <ContactSheet contact={unreached} onClose={() => setUnreached(null)} />}
    </FollowLink>
  );
}
