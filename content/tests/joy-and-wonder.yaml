id: joy-and-wonder
version: 1
revision: 1
title: "Joy and wonder"
area: positive
access: premium
icon: color-palette
minutes: 4
scoring: sum
lead: standout
purpose: "Three doors to delight: laughter, beauty and the new. See which of them open most easily for you."
audience: "Anyone aged 16 or over."
instructions: "Answer for how you usually are, whatever today’s mood. Go by what you really enjoy, and leave aside what you feel you ought to."
prompt: "How accurately does this describe you?"
answers:
  scale: likert5
  labels: ["Very inaccurate", "Moderately inaccurate", "Neither accurate nor inaccurate", "Moderately accurate", "Very accurate"]

published: { form: ipip-neo-300, scales: [E6, O2, O4] }

evidence:
  level: validated
  model: "Three scales of the IPIP-NEO-300 · Goldberg, 1999"
  measures: "Three traits that shape what you enjoy: high spirits, love of beauty and a taste for change."
  origin: "These are three whole scales of the IPIP-NEO-300, a public Big Five questionnaire, with its wording, answer options and scoring. Their published names are Cheerfulness, Artistic Interests and Adventurousness."
  licence: "The statements are in the public domain, from the International Personality Item Pool. The descriptions and Shorts are Tarn’s own."
  reliability: "For each scale we work out how closely its ten statements agree with one another in the comparison sample. The closer they agree, the narrower the error range around your score."
  sample: "7,000 online volunteers who took the full IPIP-NEO-300, collected by John A. Johnson and republished in the R package lvmcomp. They chose to take a personality test, and we do not know their age or sex, or how they were drawn from his larger sample."
  limits:
    - "These are lasting traits. They do not show how happy you are now, and are unlikely to move from week to week."
    - "The people you are compared with met these statements within a much longer test. Answering them on their own may shift scores a little."
    - "The statements ask about particular pleasures, such as joking, art and new places. A contented life can be built on quite different ones."
    - "The three scales were tested separately. Putting them side by side is our choice, so there is no total."
  sources:
    - citation: "Goldberg, Johnson, Eber, Hogan, Ashton, Cloninger & Gough (2006). The International Personality Item Pool and the future of public-domain personality measures. Journal of Research in Personality, 40, 84–96."
      url: "https://doi.org/10.1016/j.jrp.2005.08.007"
    - citation: "Johnson (2014). Measuring thirty facets of the Five Factor Model with a 120-item public domain inventory: Development of the IPIP-NEO-120. Journal of Research in Personality, 51, 78–89."
      url: "https://doi.org/10.1016/j.jrp.2014.05.003"
