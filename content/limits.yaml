# Dates and thresholds of the answer. The top speed and the legal mass are those of rules.yaml.
# The fields are explained in docs/answers.md.

# The end of the allowance for scooters without a certificate: Royal Decree 52/2026, first transitional
# provision, as reported up to 16 December 2026. Sources differ on the day itself.
- id: deadline
  day: 2027-01-22

# From this day only certified models could be sold, as reported of DGT's manual of characteristics.
- id: cut-off
  day: 2024-01-22

# Law 5/2025, first additional provision: light insurance is for those under this mass in kg, and for heavier
# ones that cannot pass this speed in km/h.
- id: insurance-mass
  value: 25

- id: insurance-speed
  value: 14

# Our own choice, not the law's: the weights in kg that get a step's nearLimitNote.
- id: near-insurance-mass-from
  value: 23

- id: near-insurance-mass-to
  value: 35
