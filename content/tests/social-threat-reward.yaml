id: social-threat-reward
version: 1
revision: 1
title: "Social threat and reward"
area: career
access: premium
icon: magnet
minutes: 3
scoring: mean
lead: top
purpose: "Five things that can make or spoil a day among other people, and which of them move you most."
audience: "Any adult who works, studies or volunteers with other people, or has done."
instructions: "Think of how you react when working with others, in a job or anywhere else. Answer for what you feel inside, even if you never show it. Caring a lot or a little are equally good answers."
prompt: "When I work with other people…"
answers:
  scale: likert5
  labels: ["Not like me", "A little like me", "Somewhat like me", "Very like me", "Exactly like me"]

evidence:
  level: reflection
  model: "Five social concerns at work · Rock, 2008"
  measures: "How strongly you react to gaining or losing standing, certainty, choice, belonging and fair treatment."
  origin: "We wrote these questions ourselves, around five themes from a model that is popular in coaching and leadership training."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced, and Tarn has no connection with the model’s owners."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "We know of no independent testing of this five-part model. Treat your result as a prompt for thought."
    - "Your answers describe how you see your own reactions. They say nothing about your brain."
    - "Whatever you are short of at the moment may seem to matter more than it usually does."
    - "It should not be used to select, rate or manage anyone."
  sources:
    - citation: "Rock (2008). SCARF: a brain-based model for collaborating with and influencing others. NeuroLeadership Journal, 1."
      url: "https://scholar.google.com/scholar?q=SCARF%3A+a+brain-based+model+for+collaborating+with+and+influencing+others"

scales:
  - key: standing
    name: "Standing"
    description: "How much it lifts you to be respected, and stings to be overlooked or shown up."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Unbothered by rank"
        meaning: "Titles, credit and comparison have little hold on your mood."
        motifs: [heron, tree]
        insight:
          title: "Free to ask the obvious question"
          body: "Because you are not guarding a reputation, you can say ‘I don’t follow’ in a full room and think nothing of it. You may be puzzled when someone bristles over a job title or a small correction. For them, something real was at stake."
        action:
          title: "Hand out what you don’t need"
          body: "People who can do without praise often forget to give it. When you next report on something that went well, name the person who made it happen and say what they did. Include your own part too, since opportunities tend to follow the record."
          goal: { title: "Give credit by name", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Likes credit where it counts"
        meaning: "Recognition matters to you in some areas, or from certain people."
        motifs: [cairn, lantern]
        insight:
          title: "It depends who is saying it"
          body: "Plenty of comments slide off you. Then one person, on one subject, says something mildly critical and it stays for days. The tender spots usually mark the skills you have worked hardest for and the people whose judgement you rate."
        action:
          title: "Go to the opinion you value"
          body: "Think of someone whose respect you would really like, and ask them what is strongest and weakest in a recent piece of your work. Criticism that you have invited is much easier to hear, and praise from that quarter will last you a good while."
          goal: { title: "Seek a view from someone I respect", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Lifted by recognition"
        meaning: "Being respected energises you, and being overlooked cuts deep."
        motifs: [balloon, lighthouse]
        insight:
          title: "You remember the exact words"
          body: "A sincere compliment can power your whole week, and being talked over can take the shine off a day. This keeps your standards high. It also means that a correction in front of others may be too loud, at first, for you to hear what it contains."
        action:
          title: "Let feedback cool overnight"
          body: "When a remark stings, say ‘Thanks, let me think about that’ and leave it there. The next day, restate it as a plain note about the task, with nothing in it about you. Use whatever is left, and let the tone go."
          goal: { title: "Leave criticism a day before I weigh it", category: mind, perWeek: 1 }

  - key: certainty
    name: "Knowing what is coming"
    description: "How much clear plans settle you, and open questions unsettle you."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Easy with the unknown"
        meaning: "You can work contentedly without knowing what comes next."
        motifs: [boat, birds]
        insight:
          title: "‘We’ll see’ is a fine answer"
          body: "While others refresh their inboxes for an announcement, you get on with lunch. That makes you good company in unsettled times. Since you seldom need updates yourself, though, you may leave people waiting for yours without realising that it costs them anything."
        action:
          title: "Send the no-news update"
          body: "Is anybody waiting on you at the moment? Drop them a line even if nothing has moved: ‘Still working on it, and you will hear by Friday.’ It takes you half a minute and may spare them several days of wondering."
          goal: { title: "Tell someone where things stand", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Happy with a rough plan"
        meaning: "You like the main points settled and can leave the details open."
        motifs: [path, stepping-stones]
        insight:
          title: "A few fixed posts will do"
          body: "Give you the date and the general idea, and you can improvise the rest. Unease sets in when several things come loose together, such as a new boss in the same month as a house move. Then even a rearranged meeting can feel like one thing too many."
        action:
          title: "Pin down the one that matters"
          body: "Look at the week ahead and count what is still up in the air. Choose the single unknown that other plans hang on, and get an answer to it, or at least a date for one. The rest can stay comfortably vague."
          goal: { title: "Settle the week’s biggest unknown", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Steadied by a clear plan"
        meaning: "You feel best when you know what to expect, and find waiting for news hard."
        motifs: [lighthouse, cairn]
        insight:
          title: "‘Can we have a word later?’"
          body: "A message like that can occupy your entire morning. Your mind fills gaps with possibilities and then prepares for each one. It is why you are so rarely caught out, and why definite bad news can feel almost restful after a long wait."
        action:
          title: "Ask for the headline"
          body: "When you get a vague invitation or instruction, reply with one friendly question: ‘Of course. What is it about, so I can come prepared?’ Most senders were only being brief. Ask once, then turn to a task that takes your full attention."
          goal: { title: "Ask what a vague message means", category: mind, perWeek: 2 }

  - key: choice
    name: "Having a choice"
    description: "How much you thrive on a free hand, and chafe at being directed."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Relaxed about being directed"
        meaning: "Following someone else’s method costs you little."
        motifs: [reeds, windmill]
        insight:
          title: "Instructions can be a relief"
          body: "When somebody says ‘do it like this’, you mostly hear one less thing to decide. You save the energy that others spend on tussles over method. The side effect is that people may stop asking what you would prefer, including on the occasions when you do mind."
        action:
          title: "Voice a mild preference"
          body: "Catch yourself about to say ‘I don’t mind’ and check whether you lean even slightly one way. If so, say it: the earlier slot, the other task, the seat by the window. It keeps others in the habit of consulting you."
          goal: { title: "Say which option I prefer", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Wants a say in the method"
        meaning: "You accept direction readily enough, as long as some choices remain yours."
        motifs: [bridge, path]
        insight:
          title: "Guidance has a use-by date"
          body: "On something new, you are glad to be shown each step. The same help, offered once you know the ropes, starts to feel like doubt. The other person may not have noticed the moment when you crossed from one state to the other."
        action:
          title: "Agree where your freedom starts"
          body: "As you take on a task, ask which parts must be done a set way and which are up to you. Two minutes on this at the outset prevents both kinds of annoyance: being corrected afterwards, and following a rule that never existed."
          goal: { title: "Ask which parts are up to me", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Thrives on a free hand"
        meaning: "Being trusted to choose brings out your best, and close supervision wears on you."
        motifs: [birds, boat]
        insight:
          title: "‘Over to you’ is your favourite brief"
          body: "Handed a problem and a date, you are off. Handed the same problem with twelve steps attached, you can barely begin. Ownership is a large part of your enjoyment. Left alone, you often give more than was asked, which is exactly what an anxious supervisor never gets to find out."
        action:
          title: "Report before they check"
          body: "People tend to hover when they cannot see what is happening. Get ahead of them with three short lines on what is done, what is next and what might slip. You choose the moment and the wording, and they have less reason to look over your shoulder."
          goal: { title: "Send an update before I am asked", category: career, perWeek: 1 }

  - key: belonging
    name: "Being included"
    description: "How much warmth from a group lifts you, and being left out hurts."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Content on the edge of a group"
        meaning: "You can work well with people without needing to feel close to them."
        motifs: [heron, jetty]
        insight:
          title: "They went to lunch, and that is fine"
          body: "Seeing others head off together stirs very little in you. You can hold an unpopular view or join a room of strangers without much strain. People who look for warmth before they trust, however, may take your ease for a sign that you dislike them."
        action:
          title: "Add one human line"
          body: "Before getting down to business with someone, ask after something they mentioned last time, like the exam, the dog or the trip. It commits you to no friendship you do not want. It simply tells them that all is well between you."
          goal: { title: "Open with a personal question", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Needs an ally or two"
        meaning: "A little real warmth is enough for you to feel settled in a group."
        motifs: [swans, bridge]
        insight:
          title: "One friendly face changes the room"
          body: "You can do without being everyone’s favourite, provided there is somebody to exchange a look with. You may only discover how much that person matters when they are away, and a perfectly normal week feels strangely flat."
        action:
          title: "Grow a second ally"
          body: "People move on, so it is worth having more than one. Think of somebody you always enjoy talking to in passing, and stretch the next chat to a coffee or a walk to the station. Repeating it matters more than making it deep."
          goal: { title: "Get to know one more colleague", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Warmed by being included"
        meaning: "Feeling part of the group matters greatly to you, and you quickly sense any chill."
        motifs: [campfire, swans]
        insight:
          title: "You feel the temperature first"
          body: "A reply without its usual greeting, a joke you were not there for: you register these at once. The same alertness makes you the person who spots a newcomer standing alone. It does give false alarms, since busy and unfriendly can look very alike."
        action:
          title: "Answer a chill with a hello"
          body: "When you feel left out, the urge is to hang back and see whether anyone notices. Try making one small, warm move instead, such as asking to join or sending a friendly message. Their response will tell you more than an evening of interpretation."
          goal: { title: "Make the first friendly move", category: social, perWeek: 2 }

  - key: fairness
    name: "Fair play"
    description: "How strongly you react to even-handed treatment, and to its absence."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Rarely keeps score"
        meaning: "Uneven shares and bent rules seldom trouble you for long."
        motifs: [reeds, wildflowers]
        insight:
          title: "Swings and roundabouts"
          body: "Someone got the better shift or did less of the clearing up, and you assume it will even out. That spares you a lot of simmering. Occasionally it does not even out, and the person left with the short straw each time may be you or somebody quieter."
        action:
          title: "Count, just for a moment"
          body: "At the end of the week, think about who did the thankless jobs: the notes, the washing-up, the late cover. If the same name keeps coming up, suggest taking turns. Coming from someone so plainly without a grudge, the idea should be easy to accept."
          goal: { title: "Notice who did the thankless jobs", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Fair enough will do"
        meaning: "You let small inequalities pass, and mind when they are large or repeated."
        motifs: [bridge, cairn]
        insight:
          title: "The third time is different"
          body: "You can lose out once with good grace, and twice with a raised eyebrow. By the third time you are properly annoyed, about all three. To the other person this comes from nowhere, because your earlier patience looked exactly like agreement."
        action:
          title: "Enquire while you are still curious"
          body: "The best time to ask about an odd decision is before it has begun to rankle. Try a light ‘How was that one worked out?’ There may be a reason you had not seen. If there is none, they now know that somebody is paying attention."
          goal: { title: "Ask how a decision was reached", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Keenly alive to fairness"
        meaning: "Even-handedness wins your loyalty, and unfairness is hard for you to put down."
        motifs: [lighthouse, waterfall]
        insight:
          title: "It need not even happen to you"
          body: "A favourite gets away with something and you are still arguing the case while you cook dinner. You could accept a worse deal honestly reached more easily than a better one fixed in private. Others rely on people like you, though the indignation can be tiring to hold."
        action:
          title: "Choose one case to take up"
          body: "Of the unfair things you noticed this week, select the one where you have most influence. Propose a rule that would work whoever it applied to, such as a rota or published criteria. Give yourself permission to leave the other cases closed for now."
          goal: { title: "Turn one grievance into a proposal", category: career, perWeek: 1 }

items:
  - { scale: standing, text: "Being praised in front of others lifts me for days." }
  - { scale: certainty, text: "A meeting request with no explanation puts me on edge." }
  - { scale: choice, text: "I come alive when I am told to handle something however I like." }
  - { scale: belonging, text: "It hurts to find that the others got together without me." }
  - { scale: fairness, text: "Seeing a favourite get special treatment bothers me long afterwards." }
  - { scale: certainty, text: "I feel a wave of relief once dates and details are fixed." }
  - { scale: standing, text: "Being corrected while others listen stings, even over something small." }
  - { scale: belonging, text: "Being let in on a group’s jokes makes my day." }
  - { scale: choice, text: "I bristle when someone keeps checking how I am doing a task." }
  - { scale: fairness, text: "It gives me real satisfaction to see the same rules applied to everyone." }
  - { scale: standing, text: "I am content for my part in a success to go unnoticed.", reverse: true }
  - { scale: choice, text: "I am happy to follow a method that someone else has chosen.", reverse: true }
  - { scale: certainty, text: "I stay relaxed while plans are up in the air.", reverse: true }
  - { scale: fairness, text: "I shrug it off when the work is shared out unevenly.", reverse: true }
  - { scale: belonging, text: "I am comfortable being the outsider in a group.", reverse: true }
  - { scale: choice, text: "I lose enthusiasm for a task once it becomes an order." }
  - { scale: standing, text: "I get a glow from being treated as the expert." }
  - { scale: fairness, text: "A biased decision upsets me even when I gain from it." }
  - { scale: certainty, text: "While I wait for an announcement, I can think of little else." }
  - { scale: belonging, text: "A cool greeting from someone in my group stays on my mind." }
