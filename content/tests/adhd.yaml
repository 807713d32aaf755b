id: adhd
version: 1
revision: 1
title: "ADHD symptoms"
area: mental
access: premium
icon: flash
minutes: 3
scoring: mean
lead: total
purpose: "How often drifting attention, restlessness and speaking on impulse show up in your days, and ways to work with them."
audience: "Any adult."
instructions: "Think about the last six months as a whole, at home and wherever you work or study. Everyone does these things sometimes, so answer for how often. This cannot tell you whether you have ADHD."
recallPeriod: "last six months"
prompt: "Thinking of the last six months…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Adult ADHD symptoms · Kessler and others, 2005"
  measures: "How often you notice three kinds of experience linked with attention deficit hyperactivity disorder (ADHD) in adults: inattention, physical restlessness and impulsive talking."
  origin: "We wrote these questions ourselves, around three groups of symptoms found in research on the World Health Organization’s adult self-report scale."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. They have not been tested as a way of screening for ADHD."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "This can neither diagnose ADHD nor rule it out. That takes a full assessment by a specialist."
    - "Anxiety, low mood, stress and poor sleep all raise these scores."
    - "It does not ask whether the signs began in childhood or how much they disrupt your life, and both matter in an assessment."
    - "The total can understate trouble that lies in one part alone, such as drifting attention without restlessness."
    - "If you work hard to compensate, your answers may understate the effort involved."
  sources:
    - citation: "Kessler, Adler, Ames and others (2005). The World Health Organization adult ADHD self-report scale (ASRS): a short screening scale for use in the general population. Psychological Medicine, 35, 245–256."
      url: "https://doi.org/10.1017/S0033291704002892"
    - citation: "Stanton, Forbes & Zimmerman (2018). Distinct dimensions defining the Adult ADHD Self-Report Scale: implications for assessing inattentive and hyperactive/impulsive symptoms. Psychological Assessment, 30, 1549–1559."
      url: "https://doi.org/10.1037/pas0000604"

scales:
  - key: total
    name: "Signs linked with ADHD"
    description: "Drifting attention, restlessness and impulsive talking, taken together."
    direction: higher-worse
    parts: [inattention, restlessness, impulsive-talking]
    bands:
      - id: low
        from: 1
        label: "Few ADHD-like signs"
        meaning: "Taken together, these experiences come up only now and then for you."
        motifs: [heron, cairn]
        insight:
          title: "Lapses with a reason"
          body: "When you lose your keys or your train of thought, you can probably point to why: a short night, a crowded week. Overall these signs are occasional for you. If one of the three parts stands well above the others, it still deserves a look by itself."
        action:
          title: "Guard your clearest hour"
          body: "Work out when in the day your head is sharpest, and give that stretch to something that matters before messages claim it. Leave the phone in another room. Even dependable attention does better when it has less to resist."
          goal: { title: "Spend my clearest hour phone-free", category: mind, perWeek: 3 }
      - id: middle
        from: 2.5
        label: "Some ADHD-like signs"
        meaning: "Some of these experiences are a regular part of your life."
        motifs: [birds, stepping-stones]
        insight:
          title: "The setting makes a difference"
          body: "Give you a deadline or a subject you love and you may be unstoppable. Give you a slow meeting after a bad night and things unravel. Many people live with this mix. What matters is how much it costs you, and whether it has always been so."
        action:
          title: "Compare good days with scattered ones"
          body: "For a fortnight, end the day with a quick note of your focus, your sleep and what you were doing. Look for what the better days share, and arrange more of it. If the trouble persists whatever you change, those notes will be useful to a doctor."
          goal: { title: "Note my focus and sleep for the day", category: mind, perWeek: 5 }
      - id: high
        from: 3.4
        label: "Many ADHD-like signs"
        meaning: "These experiences are frequent for you, and a doctor can help you find out why."
        motifs: [lantern, path]
        insight:
          title: "Effort that nobody sees"
          body: "You may have been told to try harder while already trying harder than anyone knew. Alarms, apologies and last-minute rescues take a lot of energy. These answers can’t say whether ADHD is the reason, since stress, mood and sleep can look similar, but the question is worth asking."
        action:
          title: "Take real examples to a doctor"
          body: "If this is affecting your work, money or relationships, book an appointment and ask about an assessment. Collect examples as they happen, in a voice note if that is easier. Add anything you or your family remember from your school years, because you will be asked."
          goal: { title: "Record an example for my doctor", category: mind, perWeek: 3 }
  - key: inattention
    name: "Drifting attention"
    description: "How often you lose track of tasks, time, belongings or what is being said."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Attention mostly holds"
        meaning: "You can usually keep track of things, even dull ones."
        motifs: [cairn, windmill]
        insight:
          title: "You can do boring"
          body: "Forms get finished, appointments are kept, and your keys are generally where you left them. It is easy to overlook this as an ability, because it feels like simply getting on with it. For some people around you, the same tasks take several times the effort."
        action:
          title: "Spend it on something long"
          body: "Reliable attention tends to get used up on everyone’s admin. Reserve half an hour of yours for something that rewards staying put: a demanding book, a language, a piece of music. Do it before the chores, for once."
          goal: { title: "Half an hour on one absorbing thing", category: growth, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Attention comes and goes"
        meaning: "You lose track at times, most likely when a task is dull or you are interrupted."
        motifs: [boat, reeds]
        insight:
          title: "Things fall through the joins"
          body: "Once you are into a task, you are often fine. The risky moment is the changeover: you pick up your phone to check a date, and surface ten minutes later without it. Much of what you forget probably goes missing between one thing and the next."
        action:
          title: "Mark your place before you go"
          body: "Whenever you are pulled away from something, take five seconds to scribble the very next step, such as ‘add the March figures’. Put it where your eyes will land when you return. Coming back is much easier with a place to start."
          goal: { title: "Note my next step before switching", category: mind, perWeek: 4 }
      - id: high
        from: 3.5
        label: "Attention often slips away"
        meaning: "Keeping track of tasks, time and belongings is a frequent struggle."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Caring doesn’t make it stick"
          body: "You can care a great deal about a birthday or a bill and still have it vanish from your mind. Meanwhile something interesting may hold you for hours. People can read that as a choice, when you know how hard you tried to remember."
        action:
          title: "Borrow some company"
          body: "Take one task you have been circling and do it beside another person, in the room or on a call, while they get on with their own. Say what you are starting and set a timer you can see for fifteen minutes. If lapses keep costing you, tell a doctor, whatever your total here."
          goal: { title: "Do a dull task in company", category: mind, perWeek: 2 }
  - key: restlessness
    name: "Restlessness"
    description: "How often your body wants to move when the situation calls for stillness."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "At ease sitting still"
        meaning: "Staying in one place seldom bothers you."
        motifs: [jetty, tree]
        insight:
          title: "Your body is happy to stay put"
          body: "A long train ride or a three-hour film is no great trial for you. Your body settles and stays settled. The one drawback is that it may not complain when it should, so a whole afternoon can pass in the same chair before you notice the stiffness."
        action:
          title: "Supply your own nudge"
          body: "Since fidgets won’t prompt you, tie movement to something that already happens. Stretch while the kettle boils, or move about whenever you take a call. A couple of minutes is plenty, in whatever way suits your body."
          goal: { title: "Stretch while the kettle boils", category: body, perWeek: 5 }
      - id: middle
        from: 2.5
        label: "Fidgety at times"
        meaning: "You can keep still for a while before the urge to move builds."
        motifs: [reeds, birds]
        insight:
          title: "You have a sitting limit"
          body: "The first part of a meeting is fine. Somewhere later the pen starts clicking and you develop a strong interest in fetching water. That itch often arrives just before your concentration goes, which makes it a handy early warning once you know it."
        action:
          title: "Move before you have to sit"
          body: "Ahead of anything long and seated, spend five minutes moving briskly: the stairs, a turn round the block, a song in the kitchen. Then take a break at the first fidget, while you can still choose a good moment for it."
          goal: { title: "Move for five minutes before sitting", category: body, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Often needs to move"
        meaning: "Keeping still takes real effort for you, even when you want to rest."
        motifs: [waterfall, windmill]
        insight:
          title: "Keeping still is a job in itself"
          body: "In a waiting room or a lecture, so much of you goes into staying put that little is left for anything else. Even the sofa can feel like a queue. You may well listen better, and rest better, when some part of you is allowed to move."
        action:
          title: "Rest with your hands busy"
          body: "Stop requiring rest to look motionless. Wind down with something gentle and repetitive, such as kneading dough, sketching, knitting or an aimless stroll. For the times you must sit, carry a small, silent object to turn over in your fingers."
          goal: { title: "Wind down with gentle movement", category: body, perWeek: 4 }
  - key: impulsive-talking
    name: "Speaking on impulse"
    description: "How often words come out before you have decided to say them."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Thinks, then speaks"
        meaning: "You can usually hold a thought until there is room for it."
        motifs: [heron, swans]
        insight:
          title: "There is a gap before you talk"
          body: "You can carry a remark through someone else’s long story and still decide against making it. People get to finish their sentences around you. In quick company, the price is that the subject sometimes moves on while your contribution is still waiting politely."
        action:
          title: "Go back for the thought"
          body: "When a conversation has rolled past something you wanted to say, fetch it: ‘Can I go back to what you said about the move?’ Hardly anyone minds. Most people are pleased that their words stayed with you."
          goal: { title: "Return to something I meant to say", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Jumps in now and then"
        meaning: "In some moods or company, your words get ahead of you."
        motifs: [campfire, birds]
        insight:
          title: "Excitement takes the brakes off"
          body: "You may be perfectly measured with a stranger, then talk straight over your oldest friend because their story reminded you of a better one. It usually means you are enjoying yourself. Some people love that overlap, while others quietly give up on their ending."
        action:
          title: "Hand the story back"
          body: "You needn’t catch every interruption in advance. When you notice one, finish briefly and return the floor with a detail: ‘Sorry, you’d just got to the airport.’ It shows that you were listening, and it mends the moment almost completely."
          goal: { title: "Hand the conversation back", category: social, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Words often rush out"
        meaning: "You frequently speak before you mean to, or for longer than you planned."
        motifs: [waterfall, bridge]
        insight:
          title: "Say it now or lose it"
          body: "A thought arrives and feels as if it will evaporate unless it is spoken at once. That can make you lively, candid company. It can also mean a journey home spent replaying what you said, usually far more harshly than anyone else remembers it."
        action:
          title: "Give the thought somewhere to wait"
          body: "In one conversation a day, keep a pen handy and catch your idea in a single word while the other person finishes. With no pen, cross two fingers as a marker. Waiting gets easier once you trust that the point is safe."
          goal: { title: "Park a thought until my turn to speak", category: social, perWeek: 4 }

items:
  - { scale: inattention, text: "I reach the bottom of a page and realise I have taken none of it in." }
  - { scale: restlessness, text: "Some part of me is tapping, jiggling or fiddling with something." }
  - { scale: inattention, text: "I leave a trail of half-done jobs behind me." }
  - { scale: impulsive-talking, text: "A remark is out of my mouth before I have decided to say it." }
  - { scale: inattention, text: "Leaving home is held up by a hunt for my keys, phone or wallet." }
  - { scale: restlessness, text: "I invent small errands so that I can stop sitting in one place." }
  - { scale: inattention, text: "Something I promised to do vanishes from my mind until I am reminded." }
  - { scale: impulsive-talking, text: "I cut in because my thought feels too urgent to hold." }
  - { scale: inattention, text: "A simple form sits untouched for weeks because I can’t make myself focus on it." }
  - { scale: restlessness, text: "A quiet evening with nothing to do makes me itch to move." }
  - { scale: inattention, text: "A nearby conversation pulls my mind right off what I am doing." }
  - { scale: impulsive-talking, text: "I set out to say one thing and am still talking minutes later." }
  - { scale: inattention, text: "I send things off with a wrong date, a missing attachment or a similar slip." }
  - { scale: restlessness, text: "My body feels revved up even when there is no hurry." }
  - { scale: inattention, text: "When a job has several steps, I get in a muddle about what comes first." }
  - { scale: impulsive-talking, text: "I start replying while the other person is still getting to their point." }
  - { scale: inattention, text: "I nod along to someone, then find I have missed what they said." }
  - { scale: restlessness, text: "Sitting through a long film, meal or journey makes me feel caged." }
