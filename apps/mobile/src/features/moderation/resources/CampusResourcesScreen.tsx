import { watchOwnResources } from "@porchlight/client/moderation";
import type { Resource } from "@porchlight/domain/content";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { StatusView } from "@/components/StatusView";
import { NotLoaded } from "../NotLoaded";
import { SectionScreen } from "../SectionScreen";
import { useLive } from "../useLive";
import { OwnResourceRow } from "./OwnResourceRow";
import { ResourceEditor } from "./ResourceEditor";

export function CampusResourcesScreen(): ReactNode {
  const list = useLive<Resource[]>("resources", watchOwnResources);
  const [editing, setEditing] = useState<{ resource?: Resource } | null>(null);
  // By name, so that pinning moves no row from under the pointer.
  const resources = [...(list.data ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <SectionScreen section="Resources">
      <Section
        title="Campus resources"
        hint="Students see these beside the national lines."
        action={
          <Button
            label="Add"
            aria-label="Add a resource"
            icon={PlusIcon}
            compact
            onPress={() => setEditing({})}
          />
        }
      >
        {!list.data && <NotLoaded source={list} />}
        {list.data?.length === 0 && (
          <StatusView
            icon={LifebuoyIcon}
            title="No campus resources yet"
            message="Start by adding campus security and the counseling center."
          />
        )}
        {resources.length > 0 && (
          <ListGroup>
            {resources.map((resource) => (
              <OwnResourceRow key={resource.id} resource={resource} onEdit={() => setEditing({ resource })} />
            ))}
          </ListGroup>
        )}
      </Section>
      {editing && <ResourceEditor resource={editing.resource} onClose={() => setEditing(null)} />}
    </SectionScreen>
  );
}
