import { type ReactNode, useState } from "react";
import { ContactSheet } from "@/features/crisis/ContactSheet";
import { reachContact } from "@/features/crisis/reachContact";
import type { Contact } from "@/lib/links";
import { FollowLink } from "./followLink";
import { IncrementalMarkdown } from "./IncrementalMarkdown";

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const [unreached, setUnreached] = useState<Contact | null>(null);

  async function follow(contact: Contact): Promise<void> {
    if (!(await reachContact(contact))) setUnreached(contact);
  }

  return (
    <FollowLink value={follow}>
      <IncrementalMarkdown markdown={markdown} />
      {unreached && <ContactSheet contact={unreached} onClose={() => setUnreached(null)} />}
    </FollowLink>
  );
}
