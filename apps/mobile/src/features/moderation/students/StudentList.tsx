import { call } from "@porchlight/client/call";
import type { StudentsPage } from "@porchlight/domain/calls/moderation";
import type { Standing } from "@porchlight/domain/moderation";
import { explain } from "@porchlight/domain/refusal";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useClient } from "@/providers/services";
import { ActionListRow } from "../ActionListRow";
import { NotLoaded } from "../NotLoaded";
import { useNow } from "../useNow";
import { recordOf } from "../wording";

type Props = { suspended: boolean; onReinstate?: (student: Standing) => void };

export function StudentList({ suspended, onReinstate }: Props): ReactNode {
  const client = useClient();
  const now = useNow();
  const list = useInfiniteQuery({
    queryKey: ["standings", { suspended }],
    queryFn: ({ pageParam }) => call(client, "listStudents", { suspended, after: pageParam }),
    initialPageParam: null as StudentsPage["next"],
    getNextPageParam: ({ next }) => next,
    // Fetched again on each visit to the section.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  if (!list.data) return <NotLoaded source={list} />;

  const students = list.data.pages.flatMap((page) => page.students);
  return (
    <>
      <ListGroup>
        {students.length === 0 && (
          <ListRow
            icon={CheckCircleIcon}
            tone="live"
            title={suspended ? "Nobody is suspended" : "Nobody has a warning"}
            subtitle="Decisions made in the queue show up here."
          />
        )}
        {students.map((student) => {
          const name = student.username ?? "Deleted account";
          return (
            <ActionListRow
              key={student.userId}
              leading={<Avatar id={student.avatarId ?? "cloud"} />}
              title={name}
              subtitle={recordOf(student, now)}
              actions={
                onReinstate && (
                  <Button
                    label="Reinstate"
                    aria-label={`Reinstate ${name}`}
                    variant="second"
                    compact
                    onPress={() => onReinstate(student)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <InlineError message={list.error && explain(list.error)} />
      {list.hasNextPage && (
        <Button
          label="Show more"
          variant="second"
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </>
  );
}
