import type { SeedTools } from "../seed";

// 555-01xx and 01632 960xxx are set aside for fiction, so none of these rings.
const resources = {
  "lakeview-safety": {
    campusId: "lakeview",
    name: "Campus Safety",
    kind: "emergency",
    description: "Urgent help anywhere on campus, and someone to walk you home after dark.",
    phone: "608-555-0111",
    hours: "24/7",
    pinned: true,
  },
  "lakeview-counseling": {
    campusId: "lakeview",
    name: "Counseling Center",
    kind: "counseling",
    description:
      "Free, confidential appointments, with same-day visits each afternoon. Alder Hall, second floor.",
    phone: "608-555-0142",
    url: "https://lakeview.example/counseling",
    hours: "Mon-Fri 08:30-17:00",
    pinned: true,
  },
  "lakeview-night-line": {
    campusId: "lakeview",
    name: "After-Hours Support Line",
    kind: "counseling",
    description: "A counselor by phone or text when the center is closed.",
    phone: "608-555-0177",
    text: "608-555-0178",
    hours: "Every night 17:00-08:30",
    pinned: false,
  },
  "lakeview-health": {
    campusId: "lakeview",
    name: "Student Health Clinic",
    kind: "health",
    description: "Appointments, prescriptions and a nurse to ask when you’re not sure.",
    phone: "608-555-0125",
    url: "https://lakeview.example/health",
    hours: "Mon-Fri 08:00-18:00, Sat 10:00-14:00",
    pinned: false,
  },
  "lakeview-pantry": {
    campusId: "lakeview",
    name: "The Open Shelf food pantry",
    kind: "other",
    description: "Groceries and toiletries in the Union basement. No forms to fill in.",
    url: "https://lakeview.example/pantry",
    hours: "Tue and Thu 12:00-19:00",
    pinned: false,
  },
  "lakeview-dean": {
    campusId: "lakeview",
    name: "Dean of Students",
    kind: "other",
    description: "Emergency funds, absences and anything you don’t know who to ask about.",
    phone: "608-555-0160",
    url: "https://lakeview.example/dean",
    hours: "Mon-Fri 09:00-16:30",
    pinned: false,
  },
  "northgate-security": {
    campusId: "northgate",
    name: "College Security",
    kind: "emergency",
    phone: "01632 960111",
    hours: "24/7",
    pinned: true,
  },
  "northgate-wellbeing": {
    campusId: "northgate",
    name: "Wellbeing Service",
    kind: "counseling",
    description: "Drop in, or book a time with an adviser.",
    phone: "01632 960142",
    url: "https://northgate.example/wellbeing",
    hours: "Mon-Fri 09:00-17:00",
    pinned: false,
  },
};

export default async function seedResources({ services }: SeedTools): Promise<void> {
  await Promise.all(
    Object.entries(resources).map(([id, fields]) => services.db.doc(`resources/${id}`).set(fields)),
  );
}
