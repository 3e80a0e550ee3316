- id: homesick
  label: Homesick
- id: academic-stress
  label: Academic stress
- id: loneliness
  label: Loneliness
- id: relationships
  label: Relationships
- id: roommates
  label: Roommates
- id: money
  label: Money
- id: sleep
  label: Sleep
- id: family
  label: Family
- id: identity
  label: Identity
- id: grief
  label: Grief
- id: burnout
  label: Burnout
- id: future
  label: What’s next
