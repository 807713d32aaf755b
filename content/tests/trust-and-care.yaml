id: trust-and-care
version: 1
revision: 1
title: "Trust and care"
area: family_love
access: premium
icon: hand-left
minutes: 4
scoring: sum
lead: standout
purpose: "Three things you bring to every close relationship: how readily you trust, help and keep the peace."
audience: "Anyone aged 16 or over."
instructions: "Think of how you usually are with people in general, at home and beyond it. You do not need a partner or children. Nobody is kind all the time, and frank answers will tell you most."
prompt: "How accurately does this describe you?"
answers:
  scale: likert5
  labels: ["Very inaccurate", "Moderately inaccurate", "Neither accurate nor inaccurate", "Moderately accurate", "Very accurate"]

published: { form: ipip-neo-300, scales: [A1, A3, A4] }

evidence:
  level: validated
  model: "Three scales of the IPIP-NEO-300 · Goldberg, 1999"
  measures: "Three traits that shape how you treat others: trust, readiness to help and keeping the peace."
  origin: "These are three whole scales of the IPIP-NEO-300, a public Big Five questionnaire, with its wording, answer options and scoring. Their published names are Trust, Altruism and Cooperation."
  licence: "The statements are in the public domain, from the International Personality Item Pool. The descriptions and Shorts are Tarn’s own."
  reliability: "For each scale we work out how closely its ten statements agree with one another in the comparison sample. The closer they agree, the narrower the error range around your score."
  sample: "7,000 online volunteers who took the full IPIP-NEO-300, collected by John A. Johnson and republished in the R package lvmcomp. They chose to take a personality test, and we do not know their age or sex, or how they were drawn from his larger sample."
  limits:
    - "These are lasting traits, shown towards people in general. They do not show how any one relationship is going, or whether it is safe."
    - "The people you are compared with met these statements within a much longer test. Answering them on their own may shift scores a little."
    - "Most people describe themselves as helpful and peaceable, so you can agree with many of these statements and still score below the middle."
    - "The three scales were tested separately. Putting them side by side is our choice, so there is no total."
  sources:
    - citation: "Goldberg, Johnson, Eber, Hogan, Ashton, Cloninger & Gough (2006). The International Personality Item Pool and the future of public-domain personality measures. Journal of Research in Personality, 40, 84–96."
      url: "https://doi.org/10.1016/j.jrp.2005.08.007"
    - citation: "Johnson (2014). Measuring thirty facets of the Five Factor Model with a 120-item public domain inventory: Development of the IPIP-NEO-120. Journal of Research in Personality, 51, 78–89."
      url: "https://doi.org/10.1016/j.jrp.2014.05.003"
