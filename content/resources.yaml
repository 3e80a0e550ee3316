# Emergency numbers and crisis lines are built into the app, so they are not repeated here.
- id: us-trevor-project
  name: The Trevor Project
  kind: counseling
  description: Crisis support for LGBTQ+ young people. You don’t have to be out, or sure, to call.
  phone: 866-488-7386
  url: https://www.thetrevorproject.org
  hours: 24/7
  pinned: false
  country: US

- id: us-rainn
  name: RAINN National Sexual Assault Hotline
  kind: counseling
  description: Someone to talk to after sexual assault or abuse, however long ago it happened.
  phone: 800-656-4673
  url: https://www.rainn.org
  hours: 24/7
  pinned: false
  country: US

- id: us-domestic-violence-hotline
  name: National Domestic Violence Hotline
  kind: counseling
  description: Support and safety planning if a partner or ex scares, controls or hurts you.
  phone: 800-799-7233
  url: https://www.thehotline.org
  hours: 24/7
  pinned: false
  country: US

- id: us-samhsa
  name: SAMHSA National Helpline
  kind: health
  description: Free referrals to local help with mental health, alcohol or drugs, for you or someone close to you.
  phone: 800-662-4357
  url: https://www.samhsa.gov
  hours: 24/7
  pinned: false
  country: US
