/** A GET, or a POST when there is a body, to a server of the local stack. */
export async function fetchJson<Answer>(url: string, body?: object): Promise<Answer> {
  const response = await fetch(
    url,
    body && { method: "POST", headers: { "Content-Type": "application/json" }, body: JSON.stringify(body) },
  );
  if (!response.ok) throw new Error((await response.text()) || `${url} answered ${response.status}.`);
  return (await response.json()) as Answer;
}
