id: depression
version: 1
revision: 1
title: "Depression indicators"
area: mental
access: premium
icon: rainy
minutes: 2
scoring: sum
lead: total
purpose: "A check on your mood, energy and interest in life over the last two weeks, with a next step that fits."
audience: "Any adult."
instructions: "Think back over the last two weeks and choose how often each statement was true. The last one asks about thoughts of death or self-harm. This is a check-in and cannot diagnose anything."
recallPeriod: "last two weeks"
prompt: "In the last two weeks…"
answers:
  scale: frequency4
  labels: ["Not at all", "Several days", "More than half the days", "Nearly every day"]

evidence:
  level: research-based
  model: "Nine signs of depression · Kroenke and others, 2001"
  measures: "How often you have had nine common signs of depression in the last two weeks."
  origin: "We wrote these questions ourselves. They cover the same nine signs as the PHQ-9, a questionnaire that doctors use, in the same order and format."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. What is known about the accuracy of the original does not carry over to our wording."
  sample: "None. Your score is not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "This is not a diagnosis. Only a qualified professional who talks with you can make one."
    - "Grief, physical illness and broken sleep can produce the same signs."
    - "It does not ask about spells of unusually high mood or energy, which a doctor would want to know about."
    - "The total cannot tell whether you are safe. Thoughts of death or self-harm deserve support at any score."
  sources:
    - citation: "Kroenke, Spitzer & Williams (2001). The PHQ-9: validity of a brief depression severity measure. Journal of General Internal Medicine, 16, 606–613."
      url: "https://doi.org/10.1046/j.1525-1497.2001.016009606.x"

# Item 9 can raise the self-harm flag at any total, so no band's text may state that the person is well.
scales:
  - key: total
    name: "Signs of depression"
    description: "How often low mood, loss of interest and the changes that come with them have been present over the last two weeks."
    direction: higher-worse
    bands:
      - id: few
        from: 0
        label: "Few signs of depression"
        meaning: "You reported few of these nine signs, though any one of them can matter by itself."
        motifs: [tree, lantern]
        insight:
          title: "A total tells only part of it"
          body: "Few of these signs filled your fortnight, but adding up answers can hide the one that hurts. You know your days better than a number does. Any thought of dying or harming yourself is reason enough to talk to a doctor or a support line today."
        action:
          title: "Give a true answer to ‘How are you?’"
          body: "Once or twice a week, tell someone you trust how you have really been, whether that is cheerful, flat or frightened. With the habit in place, hard things take less explaining. If something is weighing on you now, begin with that."
          goal: { title: "Tell someone how I really am", category: social, perWeek: 2 }
      - id: some
        from: 5
        label: "Some signs of depression"
        meaning: "Some of these signs have been with you in the last two weeks, and they are worth taking seriously."
        motifs: [stepping-stones, reeds]
        insight:
          title: "When the colour drains a little"
          body: "Low mood often arrives as small subtractions: a cancelled plan, a message left for later, toast instead of dinner. Each saves effort and removes something that might have lifted you. If this lingers, see a doctor. If thoughts of death or self-harm come with it, reach for support today."
        action:
          title: "Ten minutes of an old pleasure"
          body: "Think of something you used to enjoy and shrink it to ten minutes: one song on the guitar, one lap of the park. Give it a time and do it whatever your mood says. The wish to do things often returns after the doing."
          goal: { title: "Ten minutes of something I used to like", category: mind, perWeek: 3 }
      - id: many
        from: 10
        label: "Many signs of depression"
        meaning: "These signs have been frequent enough to be worth discussing with a doctor or counsellor."
        support: distress
        motifs: [lantern, bridge]
        insight:
          title: "Everything costs more just now"
          body: "You may still be turning up and saying the right things, then having nothing left once the door closes. Low mood makes ordinary tasks heavier and then calls you lazy for struggling. That charge is unfair. Many people have felt this way and found that help made a difference."
        action:
          title: "An appointment and some daylight"
          body: "Arrange to see a doctor or counsellor this week, or today if you have had thoughts of harming yourself. Showing them this result is one way to start. Until then, step outside for five minutes each morning, even if you only get as far as the doorstep."
          goal: { title: "Step outside for five minutes", category: body, perWeek: 4 }
      - id: very-many
        from: 15
        label: "Very many signs of depression"
        meaning: "Many of these signs have been present on most days, and you deserve support from a doctor or counsellor soon."
        support: distress
        motifs: [cabin, stepping-stones]
        insight:
          title: "Low mood is a poor forecaster"
          body: "After so many heavy days it can seem that you have always felt like this, and that people would prefer not to hear from you. Those thoughts are convincing, and they are part of the low mood itself. They tend to lose their grip as you get support."
        action:
          title: "Two people to contact"
          body: "Ring a doctor or counsellor in the next day or two and say how the fortnight has been. Then send a line to someone you trust: ‘I’m having a rough time. Could you check in on me?’ If you feel unsafe, call a support line or emergency services now."
          goal: { title: "Send a line to someone I trust", category: social, perWeek: 3 }
      - id: most
        from: 20
        label: "Signs of depression most days"
        meaning: "Most of these signs have been with you most of the time, so please contact a doctor or counsellor today."
        support: distress
        motifs: [lighthouse, cabin]
        insight:
          title: "This is too much to carry alone"
          body: "Getting up, washing or answering a message may be taking all you have. Finishing these questions took something too. You do not have to feel hopeful before you ask for help. People do come through times as dark as this, usually with others beside them."
        action:
          title: "Ask for help today"
          body: "Please contact a doctor or counsellor today, or have someone make the call for you. If you might hurt yourself, ring emergency services or a support line now and stay near another person. Beyond that, keep the day very small: some water, something to eat, the curtains open."
          goal: { title: "Open the curtains and eat something", category: body, perWeek: 5 }

items:
  - { scale: total, text: "Things I would normally enjoy left me cold." }
  - { scale: total, text: "My mood was heavy, or the future looked bleak." }
  - { scale: total, text: "My sleep was off: I lay awake, kept waking or slept far longer than I needed." }
  - { scale: total, text: "I was so drained that ordinary tasks took real effort." }
  - { scale: total, text: "I went off my food, or ate much more than I meant to." }
  - { scale: total, text: "I saw myself as useless, or as a disappointment to people." }
  - { scale: total, text: "I lost the thread of simple things, like a conversation or a message." }
  - { scale: total, text: "I was visibly slowed down, or visibly agitated, in how I moved or talked." }
  - scale: total
    text: "I wished I were no longer alive, or thought about harming myself."
    support: { topic: self-harm, answers: [1, 2, 3] }
