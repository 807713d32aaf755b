id: drive
version: 1
revision: 1
title: "Drive and follow-through"
area: career
access: premium
icon: rocket
minutes: 4
scoring: sum
lead: standout
purpose: "How capable you feel, how hard you push and how easily you get started, set beside thousands of other people."
audience: "Anyone aged 16 or over."
instructions: "Take ‘work’ to mean whatever you have to get done, whether in a job, in study or at home. Answer for what you usually do, leaving aside your best days and your worst."
prompt: "How accurately does this describe you?"
answers:
  scale: likert5
  labels: ["Very inaccurate", "Moderately inaccurate", "Neither accurate nor inaccurate", "Moderately accurate", "Very accurate"]

published: { form: ipip-neo-300, scales: [C1, C4, C5] }

evidence:
  level: validated
  model: "Three scales of the IPIP-NEO-300 · Goldberg, 1999"
  measures: "Three traits behind getting things done: feeling capable, the drive to achieve and getting down to a task."
  origin: "These are three whole scales of the IPIP-NEO-300, a public Big Five questionnaire, with its wording, answer options and scoring. Their published names are Self-Efficacy, Achievement-Striving and Self-Discipline."
  licence: "The statements are in the public domain, from the International Personality Item Pool. The descriptions and Shorts are Tarn’s own."
  reliability: "For each scale we work out how closely its ten statements agree with one another in the comparison sample. The closer they agree, the narrower the error range around your score."
  sample: "7,000 online volunteers who took the full IPIP-NEO-300, collected by John A. Johnson and republished in the R package lvmcomp. They chose to take a personality test, and we do not know their age or sex, or how they were drawn from his larger sample."
  limits:
    - "These are lasting traits. They do not show how motivated you are in your present job, and are unlikely to move from week to week."
    - "The people you are compared with met these statements within a much longer test. Answering them on their own may shift scores a little."
    - "The scores are your own view and do not measure ability or performance. Exhaustion, low mood and trouble with attention can all lower them."
    - "The three scales were tested separately. Putting them side by side is our choice, so there is no total."
  sources:
    - citation: "Goldberg, Johnson, Eber, Hogan, Ashton, Cloninger & Gough (2006). The International Personality Item Pool and the future of public-domain personality measures. Journal of Research in Personality, 40, 84–96."
      url: "https://doi.org/10.1016/j.jrp.2005.08.007"
    - citation: "Johnson (2014). Measuring thirty facets of the Five Factor Model with a 120-item public domain inventory: Development of the IPIP-NEO-120. Journal of Research in Personality, 51, 78–89."
      url: "https://doi.org/10.1016/j.jrp.2014.05.003"
