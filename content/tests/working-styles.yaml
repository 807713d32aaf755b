id: working-styles
version: 1
revision: 1
title: "Working styles and team roles"
area: career
access: premium
icon: extension-puzzle
minutes: 9
scoring: mean
lead: top
purpose: "The parts you tend to play in a team, and sixteen habits that shape how you get things done."
audience: "Any adult who has worked, studied or volunteered as part of a team."
instructions: "Think of the teams and tasks you know best, paid or unpaid. Answer for what you really tend to do, leaving aside what you would say at an interview. Nobody plays every part, and each style has its uses."
prompt: "When I am working…"
answers:
  scale: likert5
  labels: ["Not like me", "A little like me", "Somewhat like me", "Very like me", "Exactly like me"]

evidence:
  level: research-based
  model: "Six team roles and sixteen work styles · Mathieu, 2015; O*NET"
  measures: "How readily you take each of six roles in a team, and your usual approach to effort, people, pressure, standards and problems."
  origin: "We wrote these questions ourselves. The roles follow a model from team research, and the styles follow an earlier edition of the list used to describe jobs in the US Department of Labor’s O*NET database."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced. O*NET is a trademark of the US Department of Labor, which has not endorsed this test."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The sixteen styles were drawn up to describe what jobs require. Using them to describe people is our adaptation."
    - "The evidence that a particular mix of roles makes a better team is weak."
    - "Your role shifts with the team you are in, and colleagues may see you differently."
    - "Each score rests on three or four questions, and none should be used for hiring or appraisal."
  sources:
    - citation: "Mathieu and others (2015). Team role experience and orientation: a measure and tests of construct validity. Group & Organization Management, 40, 6–34."
      url: "https://doi.org/10.1177/1059601114562000"
    - citation: "Peterson and others (2001). Understanding work using the Occupational Information Network (O*NET): implications for practice and research. Personnel Psychology, 54."
      url: "https://scholar.google.com/scholar?q=Understanding+work+using+the+Occupational+Information+Network+%28O*NET%29%3A+implications+for+practice+and+research"

sections:
  - { firstItem: 25, title: "From the team to you", message: "That covers the parts you play in a group. The rest is about your own way of working." }
  - { firstItem: 49, title: "Two thirds done", message: "Stretch your hands and look at something far away. There are 24 questions to go." }

scales:
  - key: organiser
    name: "Organiser"
    group: "Team roles"
    description: "How readily you give a team its plan and keep track of who is doing what."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Leaves the planning to others"
        meaning: "You would sooner work within a team’s plan than draw it up."
        motifs: [boat, reeds]
        insight:
          title: "Someone else has the clipboard"
          body: "When talk turns to timelines and trackers, you wait for it to get back to the work. This leaves your attention free for your own part, and it goes well when the team has a planner. Without one, you may all discover the deadline together."
        action:
          title: "Know your two neighbours"
          body: "You can skip the master plan if you know two things: whose work you are waiting for, and who is waiting for yours. Check both as the week begins. Those two handovers are where most of the avoidable trouble lives."
          goal: { title: "Check who is waiting on my work", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Organises when needed"
        meaning: "You bring order to a team once the lack of it starts to show."
        motifs: [stepping-stones, cairn]
        insight:
          title: "You have a muddle threshold"
          body: "A loose arrangement suits you for quite a while. Then the group chat reaches its fortieth message, and you find yourself typing a numbered list. People are usually grateful, though by that stage there is more to untangle than there need have been."
        action:
          title: "Send the list on day one"
          body: "After the first conversation about any shared job, post a short note of who agreed to do what. Make clear that you are only recording it and anyone may keep it up to date. Five early minutes can spare you the rescue later."
          goal: { title: "Sum up who agreed to what", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "The team’s organiser"
        meaning: "You naturally turn a shared aim into steps, dates and names."
        motifs: [cairn, path]
        insight:
          title: "The whole map is in your head"
          body: "People ask you when things are due, even things that are nothing to do with you. Because you remember, they can afford to forget. The better you do this, the less anyone sees it, since its result is a series of disasters that never happen."
        action:
          title: "Put the plan where all can see"
          body: "Move what you are carrying onto a shared board or sheet, and have each person update their own line. When someone asks you for a date, cheerfully point them to it. The aim is a plan that survives your holiday."
          goal: { title: "Have the team update the shared plan", category: career, perWeek: 1 }

  - key: doer
    name: "Doer"
    group: "Team roles"
    description: "How readily you pick up a team’s practical tasks and get them finished."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Selective about team tasks"
        meaning: "You tend to keep to your own part and let others claim the loose jobs."
        motifs: [heron, jetty]
        insight:
          title: "Your hand stays down"
          body: "When someone asks who can take a job on, you pause to consider whether you are the right person, and by then it has gone. This protects your time for what you do best. Teammates who count contribution in finished chores may overlook yours, however."
        action:
          title: "Volunteer early and choose well"
          body: "The first person to offer gets the pick of the jobs. Next time tasks are shared out, claim a small one that suits you, and finish it within a day or two. A little visible legwork earns a warmer hearing for everything else you bring."
          goal: { title: "Claim and finish a small team job", category: career, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Pitches in readily"
        meaning: "You do your share of the practical work, and more when it is clearly needed."
        motifs: [windmill, bridge]
        insight:
          title: "Ready once the job has a shape"
          body: "Ask you to ring three suppliers and it gets done. Say ‘someone should look into suppliers’ and it may float past you. You have plenty of willingness, and it switches on when a task is concrete enough to picture yourself starting."
        action:
          title: "Catch a ‘someone should’"
          body: "Listen for that phrase in your team this week. When it comes attached to something you care about, turn it into a first step that would take under half an hour, and offer to do that much. Leave the remainder open for others."
          goal: { title: "Take the first step on a loose job", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "The team’s doer"
        meaning: "You are quick to take on the work itself, and you get through a lot of it."
        motifs: [windmill, waterfall]
        insight:
          title: "Done before the meeting ends"
          body: "While the others discuss who might send the email, you have sent it. Teams move because of people like you. They also adjust around you, and ‘it is quicker to do it myself’ can gradually become the reason that nobody else knows how."
        action:
          title: "Teach one job away"
          body: "Choose a task that always falls to you, and have a teammate do it while you sit alongside with your hands off. It will be slower and a little painful to watch. After a couple of rounds, you will have that time back for good."
          goal: { title: "Show someone how to do a job of mine", category: career, perWeek: 1 }

  - key: challenger
    name: "Challenger"
    group: "Team roles"
    description: "How readily you question a team’s plans and assumptions."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Gives plans a chance"
        meaning: "You generally back the team’s direction and keep any doubts to yourself."
        motifs: [swans, reeds]
        insight:
          title: "The doubt you took home"
          body: "You let ideas get on their feet without tripping them up, which makes you easy to think aloud with. Now and then a plan fails for just the reason you privately suspected. Others in the room may have been sitting on the same thought."
        action:
          title: "Put it as a what-if"
          body: "You can test a plan without opposing it. Ask, ‘What would we do if the delivery were late?’ or whatever your own misgiving is. If speaking up in the room feels too much, send the question to one person afterwards."
          goal: { title: "Ask one what-if about a plan", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Questions what matters"
        meaning: "You challenge the team when the stakes are high and you are fairly sure."
        motifs: [heron, bridge]
        insight:
          title: "Rare objections carry weight"
          body: "Since you let most things go, heads turn when you say ‘hang on’. You like to be certain before spending that credit. The difficulty is that certainty tends to arrive late, when people have grown fond of the plan and changing it is expensive."
        action:
          title: "Offer a half-formed doubt"
          body: "Raise a concern while it is still only a hunch, and label it honestly: ‘I might be wrong, but something about the timing bothers me.’ Someone else may hold the missing half. If it proves to be nothing, you have lost a minute."
          goal: { title: "Share a doubt while it is early", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "The team’s challenger"
        meaning: "You test a team’s thinking and will say what others are avoiding."
        motifs: [lighthouse, waterfall]
        insight:
          title: "Quick agreement makes you itch"
          body: "When everyone nods, you start looking for what they have missed. To you, prodding an idea is a way of taking it seriously. Its owner may hear only the prod, and never learn that you thought nine tenths of it was good."
        action:
          title: "Say how big the objection is"
          body: "Start your next challenge with what you would keep, then state whether your concern is a quibble or a deal-breaker. People cannot always tell from your tone. Once they can, your serious warnings will stand out as they deserve to."
          goal: { title: "Say what works before what doesn’t", category: social, perWeek: 2 }

  - key: innovator
    name: "Innovator"
    group: "Team roles"
    description: "How readily you bring new ideas and directions to a group."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Builds on others’ ideas"
        meaning: "In a group, you more often take up an idea than launch one."
        motifs: [cairn, tree]
        insight:
          title: "Better once there is a proposal"
          body: "Faced with a blank flip chart and a circle of expectant faces, you may have little to say. Once there is a real proposal, you can get to work on it. Teams tend to have more suggestions than people willing to adopt one, so this is worth a lot."
        action:
          title: "Bring one in your pocket"
          body: "Find out the question before a discussion and give it ten quiet minutes alone. Think of how it was handled somewhere else you have been. An idea borrowed from an old workplace is brand new to this one, and you already know that it works."
          goal: { title: "Bring one prepared suggestion", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Chips in fresh ideas"
        meaning: "You offer new ideas when the subject and the company feel right."
        motifs: [wildflowers, birds]
        insight:
          title: "Your best ideas are in the corridor"
          body: "With one or two people you trust, suggestions come easily. In a larger group you run them past an inner editor first, and only the sensible ones get through. So the team may know you as rather less imaginative than your friends do."
        action:
          title: "Let an odd one through"
          body: "Offer the suggestion you would normally hold back, introduced as ‘a rough one to get us started’. It need not be adopted to be useful. An unlikely idea often loosens up the room, and the good one arrives two remarks later."
          goal: { title: "Voice one unpolished idea", category: growth, perWeek: 1 }
      - id: high
        from: 3.75
        label: "The team’s ideas person"
        meaning: "You keep a team supplied with new angles and possibilities."
        motifs: [balloon, birds]
        insight:
          title: "‘Or what if we…’"
          body: "At the start of a project, those words from you are a gift. Two days before the deadline, they can make people go pale. Teammates may also struggle to tell which of your ideas are proposals and which are just you enjoying the view."
        action:
          title: "Run a waiting list for ideas"
          body: "Collect your mid-project brainwaves in one place and leave them for a few days. At the end of the week, bring the team only the one that still excites you, together with the cheapest way of trying it out."
          goal: { title: "Pitch only my best idea of the week", category: career, perWeek: 1 }

  - key: team-builder
    name: "Team builder"
    group: "Team roles"
    description: "How readily you look after a team’s spirit and help its members get along."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Bonds through the work"
        meaning: "You attend to the task and trust the team’s mood to look after itself."
        motifs: [windmill, heron]
        insight:
          title: "Progress is your icebreaker"
          body: "To your mind, nothing unites people like a job going well, and you stay clear of their squabbles. Often that is exactly right. Sometimes, though, a stubborn argument about the schedule is really about someone feeling ignored, and no better schedule will settle it."
        action:
          title: "Ask who has not spoken"
          body: "Near the end of a discussion, turn to whoever has said least and ask what they make of it. Think of it as collecting missing information. That it also makes them feel part of things is a bonus you get for nothing."
          goal: { title: "Invite a quiet teammate’s view", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Helps the team gel"
        meaning: "You add to a good atmosphere without making it your responsibility."
        motifs: [bridge, wildflowers]
        insight:
          title: "A quiet word afterwards"
          body: "You notice when a meeting leaves someone bruised, and you are more likely to catch them by the kettle than to step in at the time. That private kindness matters. What it cannot do is show the rest of the group that somebody minded."
        action:
          title: "Do a little of it in public"
          body: "When a teammate is interrupted or their point sinks unnoticed, bring it back: ‘I’d like to hear the end of that.’ It is a single sentence and accuses nobody. Groups pick up their manners from small moments of this kind."
          goal: { title: "Back a teammate in the moment", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "The heart of the team"
        meaning: "You keep people included, encouraged and on speaking terms."
        motifs: [campfire, swans]
        insight:
          title: "You attend two meetings at once"
          body: "There is the one on the agenda, and the one going on in people’s faces. You follow both, dropping in a joke here and a translation there. It explains why you can leave tired from an hour in which you apparently had nothing to do."
        action:
          title: "Share out the looking-after"
          body: "Ask someone else to welcome the newcomer, organise the card or check on the person who seemed low. Many people are willing and just never think of it first. A team with several carers is sturdier, and one of them might think to check on you."
          goal: { title: "Hand one caring job to a teammate", category: social, perWeek: 1 }

  - key: connector
    name: "Connector"
    group: "Team roles"
    description: "How readily you link a team to people, news and help outside it."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Stays close to the home team"
        meaning: "Your attention goes to the people you work with directly."
        motifs: [cabin, tree]
        insight:
          title: "A small circle, well known"
          body: "You know your own team’s ways thoroughly, and the word ‘networking’ may make you wince. When a problem comes up, you solve it with whoever is in the room. Occasionally it turns out that the people down the corridor cracked it last year."
        action:
          title: "Follow your work one step"
          body: "Find a person outside your team who receives what you produce, and ask what they do with it next. There is no small talk required, since you already have a subject in common. You may learn that some tedious part of it is never used."
          goal: { title: "Talk to someone beyond my team", category: career, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Reaches out with a reason"
        meaning: "You go beyond the team when there is something specific to find or ask."
        motifs: [stepping-stones, boat]
        insight:
          title: "‘Sorry it has been so long’"
          body: "You have useful contacts and will call on them when the job requires it. In between, the lines go quiet, so your messages often open with an apology. People usually mind this far less than you imagine, and are pleased to be remembered."
        action:
          title: "Get in touch with nothing to ask"
          body: "When an article, a vacancy or a bit of news makes you think of a former colleague, send it along with one line of greeting. Expect no reply. These small signals keep a connection alive, and bring back things you would never have known to ask about."
          goal: { title: "Send a contact something useful", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "The team’s connector"
        meaning: "You bring in outside help and carry the team’s case to others."
        motifs: [bridge, birds]
        insight:
          title: "You know someone who knows"
          body: "A problem that has stalled the team for days can take you one phone call. What looks like chatting is how that call became possible. Being out and about has a price, though: outsiders may hear your news before your own teammates do."
        action:
          title: "Introduce them and step away"
          body: "Next time you are about to carry a message between two people, ask whether they would like to meet. Tell each why the other is worth knowing, then leave them to it. The team gains a link that works even when you are away."
          goal: { title: "Introduce two people", category: social, perWeek: 1 }

  - key: effort
    name: "Raising the bar"
    group: "Drive"
    description: "How far you set yourself targets beyond what the work requires."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Content with a job done"
        meaning: "You aim to meet the requirement and feel little pull to exceed it."
        motifs: [jetty, wildflowers]
        insight:
          title: "You know where enough is"
          body: "Once a piece of work does what it should, you can walk away from it, a knack that many strivers envy. Your ambitions may well live elsewhere. The one drawback is that work with no stretch in it can turn dull so slowly that you hardly notice."
        action:
          title: "Get better at something for your own ease"
          body: "Find a skill that would make your day shorter or smoother, such as a shortcut, a tool or a better way to phrase a routine request. Practise it for ten minutes. Nobody needs to be impressed, because you collect the benefit yourself."
          goal: { title: "Practise a time-saving skill", category: growth, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Stretches for the right task"
        meaning: "You push yourself on work that matters to you, and do what is needed on the rest."
        motifs: [path, windmill]
        insight:
          title: "You have a top gear in reserve"
          body: "Certain jobs catch your pride and get far more than was asked, while others get a decent, unremarkable effort. That is a sustainable way to work. It is worth checking, though, whether the jobs that catch you are the ones that will count for anything next year."
        action:
          title: "Choose this week’s showpiece"
          body: "Decide in advance which single task will get your very best, and say what excellent would look like for it. Go for one that teaches you something or that the right people will see. Everything else has your permission to be merely fine."
          goal: { title: "Give one task my very best", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Keeps raising the bar"
        meaning: "You set demanding targets for yourself and replace them as you reach them."
        motifs: [balloon, path]
        insight:
          title: "Last year’s triumph is now the minimum"
          body: "You reach a target, enjoy it for about the length of a cup of tea, and move it. This is how you have become good at things. It also means that you can improve steadily for years while always feeling slightly short of the mark."
        action:
          title: "Measure backwards for once"
          body: "Dig out something you made or handled a year or two ago and set it beside this week’s work. Name two things that you now do easily and then found hard. Stay with that for a minute before you think about what comes next."
          goal: { title: "Notice how far my work has come", category: mind, perWeek: 1 }

  - key: persistence
    name: "Sticking at it"
    group: "Drive"
    description: "How long you keep going when a task resists you."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Quick to change tack"
        meaning: "When a task stalls, you tend to move your effort somewhere more promising."
        motifs: [boat, birds]
        insight:
          title: "You go where things are moving"
          body: "You are unlikely to lose a month to a lost cause. When one door sticks, you try another. The catch is that most worthwhile jobs have a dreary stretch in the middle, and from inside it looks very much like a dead end."
        action:
          title: "Give it one more sitting"
          body: "Return to something you set aside and work on it for twenty minutes, with a timer running. When it rings, you are free to drop the thing for good. Either way you will have made a decision, and it can stop loitering on your list."
          goal: { title: "Give a stalled task twenty minutes", category: career, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Persists when progress shows"
        meaning: "You keep at hard tasks as long as you can see some progress."
        motifs: [stepping-stones, path]
        insight:
          title: "Difficulty is fine, silence is harder"
          body: "A tough problem will hold you for ages if it gives a little now and then. What wears you down is effort with no echo, like unanswered applications or a project whose results are months away. Those may be going better than they feel."
        action:
          title: "Count the attempts"
          body: "For a slow job, keep a tally of what you put in: calls made, pages drafted, options ruled out. Set a number at which you will take stock, and until then let the growing row of marks be your evidence of movement."
          goal: { title: "Log an attempt on a slow project", category: career, perWeek: 3 }
      - id: high
        from: 4
        label: "Outlasts the problem"
        meaning: "Setbacks tend to deepen your determination to finish."
        motifs: [tree, cairn]
        insight:
          title: "Now it is personal"
          body: "The fourth failure, which would send most people home, is about where you get interested. You have finished things that others had written off. Stopping can feel so much like losing, however, that you sometimes complete a task well after it has ceased to matter."
        action:
          title: "Ask whether you would start it today"
          body: "Look at your longest-running struggle as if you had just inherited it, with none of your own hours invested. Would you take it on? If yes, carry on with fresh conviction. If no, your stamina deserves a better home."
          goal: { title: "Review one long-running effort", category: career, perWeek: 1 }

  - key: initiative
    name: "Taking the initiative"
    group: "Drive"
    description: "How readily you act before anyone has asked you to."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Waits for the go-ahead"
        meaning: "You prefer to be asked or authorised before you take something on."
        motifs: [jetty, heron]
        insight:
          title: "You see more than you act on"
          body: "You may well spot what needs doing, and assume that it is somebody’s job or that there is a reason it has been left. You seldom tread on toes as a result. Others cannot see the noticing, though, and may never guess how much you have taken in."
        action:
          title: "Try ‘Shall I?’"
          body: "When you see something that could be put right, mention it with an offer attached: ‘The contact list is out of date. Shall I redo it?’ You still get the go-ahead you like to have, and the idea is plainly yours."
          goal: { title: "Offer to fix something I noticed", category: career, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Steps up on familiar ground"
        meaning: "You act unprompted within your own patch, and check first outside it."
        motifs: [path, tree]
        insight:
          title: "Bold inside your own fence"
          body: "Where you know the territory, you simply get on with things. In a new job or on someone else’s turf, you become much more polite. People who met you in those two settings might give quite different accounts of how enterprising you are."
        action:
          title: "Announce, then act"
          body: "For something just outside your usual patch and easy to undo, tell the relevant person, ‘I plan to do this on Thursday unless you would rather I didn’t.’ They keep their chance to object, and the job no longer depends on their getting round to replying."
          goal: { title: "Take one step beyond my usual patch", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Acts before being asked"
        meaning: "You spot what needs doing and start on it of your own accord."
        motifs: [waterfall, boat]
        insight:
          title: "Your job keeps growing"
          body: "Much of what you do now was probably never assigned to you. You saw a gap, filled it and became its owner. It is a fine way to find opportunities, with two side effects: a crowded week, and the occasional colleague who was just about to do that."
        action:
          title: "Look for an owner first"
          body: "Before you dive into the next unclaimed problem, spend two minutes asking whether anyone is on it or has tried before. You may gain a partner or some useful history. Decide at the same time who will look after it once you have fixed it."
          goal: { title: "Check who owns a job before I start it", category: career, perWeek: 1 }

  - key: leadership
    name: "Taking the lead"
    group: "With people"
    description: "How readily you set a direction and make the call for others."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Prefers a supporting part"
        meaning: "You are happier contributing than having the final word."
        motifs: [reeds, swans]
        insight:
          title: "No envy for the big chair"
          body: "You have seen what being in charge involves, and would sooner do the work itself. Good leaders depend heavily on people like that. It only becomes a problem where managing others is treated as the one way to progress, or where your knowledge goes unheard."
        action:
          title: "Give a recommendation"
          body: "When you take a question to whoever decides, add what you would do and why, in a sentence. The responsibility stays with them. You get a real influence on the outcome, and they get the benefit of the person closest to the facts."
          goal: { title: "Add my recommendation to a question", category: career, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Leads when called on"
        meaning: "You will take charge if you are asked, or if you know the ground best."
        motifs: [lantern, path]
        insight:
          title: "First you look round the room"
          body: "If someone capable wants to lead, you are glad to let them. If nobody does, you will. People often trust a leader who did not grab the job. Having stepped in informally, though, you can find yourself with the responsibility and none of the authority."
        action:
          title: "Make it official, briefly"
          body: "When you notice that you have started steering something, say so: ‘I’m happy to run this until the end of the month, if that suits everyone.’ A spoken agreement lets you make decisions without apologising, and the end date lets you hand it back."
          goal: { title: "Openly lead one small thing", category: career, perWeek: 1 }
      - id: high
        from: 3.9
        label: "At home in charge"
        meaning: "You like setting the direction, and others often look to you for it."
        motifs: [lighthouse, path]
        insight:
          title: "Faces turn your way"
          body: "When a group dithers, you feel the gap almost physically, and filling it comes as a relief to most people present. Your opinion also weighs more than you may realise. Once you have given it, the alternatives tend to go unmentioned."
        action:
          title: "Be the last to give a view"
          body: "In one discussion, set out the question and then hear from everyone before revealing where you stand. Keep your face as neutral as you can manage. You can still make the decision, and you will make it knowing what people really thought."
          goal: { title: "Speak last in one discussion", category: career, perWeek: 1 }

  - key: cooperation
    name: "Fitting in with others"
    group: "With people"
    description: "How readily you adjust your own way of working to keep things smooth."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Holds firm on method"
        meaning: "You keep to the way you think best, even when bending would be smoother."
        motifs: [tree, lighthouse]
        insight:
          title: "You need a better reason than harmony"
          body: "‘Everyone else does it this way’ has never struck you as an argument. You protect good methods from being watered down, and people know where they stand with you. If every point is contested, however, they lose track of which ones you really care about."
        action:
          title: "Give way where it is cheap"
          body: "Find a matter on which a colleague’s way is only slightly worse than yours, like a file name or a meeting time, and adopt it without comment. Think of the small loss as a deposit. You will want their flexibility on something bigger before long."
          goal: { title: "Do one thing a colleague’s way", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Meets colleagues halfway"
        meaning: "You adjust willingly, as long as the adjusting goes both ways."
        motifs: [bridge, stepping-stones]
        insight:
          title: "You tend to match what you meet"
          body: "With an obliging colleague you are generosity itself, and with a rigid one you discover some firm views of your own. That keeps you from being taken advantage of. It can also lock two reasonable people into a stand-off that began with one bad morning."
        action:
          title: "Move first with a tricky colleague"
          body: "Think of a working relationship that has gone a bit stiff, and ask that person what would make your handovers easier for them. Do it, if it is reasonable. They may be a matcher too, who has only been waiting for something to match."
          goal: { title: "Make one handover easier", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Easy to work alongside"
        meaning: "You readily adapt to colleagues and keep shared work good-natured."
        motifs: [reeds, swans]
        insight:
          title: "You get paired with the difficult one"
          body: "Since you can work with anybody, you are often asked to. You take the awkward slot and learn the other person’s system, and it really does not bother you much. Added together, though, those adjustments can leave a week shaped around everyone except you."
        action:
          title: "Let them fit in with you"
          body: "When arranging something, name the time or method that suits you best before you ask about theirs. Resist adding ‘but anything is fine’. Colleagues you have accommodated for years will probably be glad of the chance to return the favour."
          goal: { title: "Propose what suits me first", category: career, perWeek: 2 }

  - key: concern
    name: "Care for colleagues"
    group: "With people"
    description: "How closely you attend to the feelings and troubles of individuals you work with."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Gives colleagues their privacy"
        meaning: "You leave people’s feelings to them unless they bring them up."
        motifs: [heron, cabin]
        insight:
          title: "You assume they would say"
          body: "If something were wrong, you reason, the person would mention it. Some colleagues find that restful, since with you they can just be someone doing a job. Others drop hints and wait to be asked, and may mistake your tact for a lack of interest."
        action:
          title: "Care in a practical currency"
          body: "You do not need a heart-to-heart to be kind. Ask a colleague who seems stretched, ‘Is there anything I could take off your hands today?’ It keeps to the ground where you are comfortable, and still tells them that they have been seen."
          goal: { title: "Offer a colleague practical help", category: social, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "There when a colleague needs it"
        meaning: "You respond warmly to clear signs of trouble, and otherwise get on with the work."
        motifs: [lantern, bridge]
        insight:
          title: "Good on the day it happens"
          body: "When a colleague has bad news, you stop what you are doing and mean what you say. Then work closes over it again. Their difficulty usually lasts much longer than everyone’s attention does, and the third week can be lonelier than the first."
        action:
          title: "Ask a second time"
          body: "When someone tells you about a worry, put a private reminder in your diary for a week or two ahead. On that day, ask how it is going. Needing a reminder takes nothing away from the kindness of having come back."
          goal: { title: "Follow up on a colleague’s news", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "The one colleagues confide in"
        meaning: "You notice how individuals are doing and make time for them."
        motifs: [campfire, lantern]
        insight:
          title: "‘Have you got a minute?’"
          body: "You know who is sleeping badly and whose parent is ill, because people tell you. Those conversations may be the most useful thing that happens all day. They are on nobody’s list, though, so your own tasks end up being done after everyone has gone."
        action:
          title: "Give your listening a time and place"
          body: "Unless it is urgent, try ‘I want to hear this properly. Can we take a walk at three?’ They get your whole attention and you keep your morning. Where a trouble is too big for a colleague to hold, help them find someone who can."
          goal: { title: "Set a time to hear a colleague out", category: mind, perWeek: 2 }

  - key: sociability
    name: "Working in company"
    group: "With people"
    description: "How much you prefer to have people around you as you work."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Works best in peace"
        meaning: "You think and work most easily with few people around."
        motifs: [heron, cabin]
        insight:
          title: "The bliss of an empty building"
          body: "An hour before anyone else arrives can be worth three once they have. You may like your colleagues very much and still find that their presence uses up attention. A cancelled meeting feels like finding money in an old coat."
        action:
          title: "Advertise your quiet hours"
          body: "Tell people when you will have your head down and, just as clearly, when you will be glad to see them. If your job allows no retreat, take a break somewhere silent. Solitude that has been explained is seldom taken personally."
          goal: { title: "Protect a stretch of quiet work", category: career, perWeek: 3 }
      - id: middle
        from: 2.3
        label: "Likes company in doses"
        meaning: "You enjoy working among people for part of the time, and then want some quiet."
        motifs: [jetty, birds]
        insight:
          title: "Whichever you had too much of"
          body: "After two days alone you are chatting to the person who delivers the post, and after two days of meetings you want a cupboard to sit in. Often it follows the task as well: company for getting started, quiet for getting finished."
        action:
          title: "Sort tasks by the company they need"
          body: "Go down your list and mark each job as ‘better with people’ or ‘better alone’. Bunch each kind together as far as your week permits. A talkative morning and a silent afternoon will probably serve you better than switching every half-hour."
          goal: { title: "Plan my together and alone time", category: career, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Works best in company"
        meaning: "Having people around gives you energy and helps you think."
        motifs: [birds, campfire]
        insight:
          title: "You find out by saying it"
          body: "Halfway through explaining a problem to someone, you often hear yourself solve it. Company is part of your equipment. A long day alone can leave you oddly sluggish, and it is easy to blame your willpower when all that is missing is another person."
        action:
          title: "Find a partner for solo jobs"
          body: "Invite someone to work beside you, in person or on a call, while you each tackle your own dull task. Say what you intend to finish, keep quiet for forty minutes and then compare results. You get the company, and they keep their concentration."
          goal: { title: "Work side by side with someone", category: social, perWeek: 2 }

  - key: composure
    name: "Keeping feelings in check"
    group: "Under pressure"
    description: "How far you keep irritation and other feelings from showing at work."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "An open book at work"
        meaning: "What you feel at work tends to show in your face and voice."
        motifs: [waterfall, wildflowers]
        insight:
          title: "Your face gets there first"
          body: "Nobody has to wonder what you thought of the proposal. That makes you easy to trust, and your delight is as visible as your annoyance. A flash that is over for you in two minutes, however, may stay with a quieter colleague for the rest of the day."
        action:
          title: "Add a caption"
          body: "When you can tell that a feeling has shown, say what it is about: ‘I’m cross with this software, and you have done nothing wrong.’ People tend to assume that a frown is meant for them. A few words will save them the worry."
          goal: { title: "Explain a reaction that showed", category: social, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Composed when it counts"
        meaning: "You hold feelings in where you must, and let them out where it is safe."
        motifs: [reeds, jetty]
        insight:
          title: "Front of house and backstage"
          body: "You can be gracious through a maddening phone call, and then put the phone down and say what you really think. Having a backstage is healthy. Just notice who is always standing in it, since the same one or two people may be getting all of the steam."
        action:
          title: "Walk it off before you talk it over"
          body: "After holding your tongue through something trying, move for a few minutes: the stairs, the yard, once round the block. If you still want to tell someone afterwards, ask whether they have room for a grumble. It will probably be a shorter and funnier one."
          goal: { title: "Take a short walk after a tense spell", category: body, perWeek: 2 }
      - id: high
        from: 4
        label: "Keeps an even tone"
        meaning: "You stay outwardly calm and courteous, whatever you feel."
        motifs: [swans, tree]
        insight:
          title: "Nobody sees the paddling"
          body: "You can be thoroughly fed up and still sound as if you were reading the weather forecast. Heated situations cool around you. The cost is that people judge seriousness by volume, so your strongest objection may be filed as a passing remark."
        action:
          title: "Put the strength into words"
          body: "Since your manner will not signal it, state it outright: ‘I may sound relaxed, but this worries me a good deal.’ Do the same with pleasure when someone’s work delights you. You keep your poise, and people get an accurate reading."
          goal: { title: "Say how strongly I feel about a thing", category: social, perWeek: 1 }

  - key: pressure
    name: "Working under pressure"
    group: "Under pressure"
    description: "How well tight deadlines and high stakes suit you."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Best with breathing room"
        meaning: "You do your best work when there is time and the stakes feel manageable."
        motifs: [jetty, cabin]
        insight:
          title: "The answer comes once they leave"
          body: "With someone waiting at your elbow, a thing you know perfectly well can vanish. Ten minutes later it is back. Rushed moments give a poor picture of your ability, and you may have become good at preparing early precisely so as to have fewer of them."
        action:
          title: "Rehearse the rush in peacetime"
          body: "Choose a pressured moment that keeps recurring in your work and, on a calm day, list your first three moves. Run through them once or twice. When it next happens, you will have something to follow while your thoughts catch up."
          goal: { title: "Rehearse one high-pressure moment", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Good for a short sprint"
        meaning: "A burst of pressure can sharpen you, but a pile-up wears you down."
        motifs: [stepping-stones, waterfall]
        insight:
          title: "One fire at a time"
          body: "A single deadline concentrates your mind rather pleasantly. Three at once, from different people, and you start hopping between them without landing. For you, the strain may lie less in the speed than in having to keep choosing what to neglect."
        action:
          title: "Form a queue"
          body: "When urgent things collide, take two minutes to number them, and tell the owners of the second and third when to expect you. Then put those out of sight. You have turned a pile-up into a series of sprints, which you know you can run."
          goal: { title: "Number my urgent tasks, then start", category: career, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Clear in a crisis"
        meaning: "Urgency and high stakes tend to focus you."
        motifs: [lighthouse, tree]
        insight:
          title: "Everything gets simpler"
          body: "When things go badly wrong, the clutter drops away and you can see what to do. You may even miss that clarity on ordinary days, and leave jobs late to get it back. People who depend on your work do not always enjoy the ride as much."
        action:
          title: "Come down properly afterwards"
          body: "Coping well still uses fuel, and the bill can arrive days later. After the week’s most intense stretch, eat a real meal and take an easy hour even if you feel fine. Ask how the others found it, too."
          goal: { title: "Wind down after an intense stretch", category: body, perWeek: 1 }

  - key: adaptability
    name: "Rolling with change"
    group: "Under pressure"
    description: "How easily you take to new tools, plans and priorities."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Values a settled routine"
        meaning: "You like to master a way of working and then keep it."
        motifs: [tree, cairn]
        insight:
          title: "You had it just right"
          body: "Your routines hold years of small refinements, so a new system takes away something you built. No wonder you are slow to cheer. You are also the one likely to remember why the old way had that odd extra step, and what breaks without it."
        action:
          title: "Meet the new thing in private"
          body: "Spend a quarter of an hour with an unfamiliar tool or process when nothing depends on it and nobody is watching. Look first for what has stayed the same. More of your skill will carry over than it seems from the announcement."
          goal: { title: "Try a new tool with nothing at stake", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Adapts after a moment"
        meaning: "You adjust well to change once you have had a little time with it."
        motifs: [stepping-stones, reeds]
        insight:
          title: "A groan, then a plan"
          body: "Your first response to a change is often to list what is wrong with it. By the next day you have worked out how to manage, and in a month you may be defending it. People who only witness the first stage can get the wrong idea of you."
        action:
          title: "Lead with your second reaction"
          body: "When a plan shifts, ask one factual question and say that you will come back with thoughts tomorrow. Have the groan in private. Any objection that is still standing in the morning is probably a good one, and will be heard as such."
          goal: { title: "Sleep on a change before judging it", category: mind, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Refreshed by change at work"
        meaning: "You switch plans and methods easily, and enjoy the variety."
        motifs: [reeds, boat]
        insight:
          title: "Already on to plan B"
          body: "The day gets torn up at ten o’clock and part of you is pleased. You let go of the old arrangement so fast that you can forget others are still holding it. And because you never complain, those who keep changing things may not learn what it costs."
        action:
          title: "Go back for someone"
          body: "Once you have found your way round a change, sit down with a colleague who is finding it heavy going. Ask what they miss about the old way before you show them any tricks. Their answer may reveal something that ought to be rescued."
          goal: { title: "Help someone through a change", category: social, perWeek: 1 }

  - key: dependability
    name: "Keeping commitments"
    group: "Standards"
    description: "How strictly you hold yourself to the times and promises you give."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Treats dates as estimates"
        meaning: "Your commitments tend to shift as the day’s demands do."
        motifs: [boat, reeds]
        insight:
          title: "You meant it when you said it"
          body: "‘By Tuesday’ was sincere, and based on a week in which nothing else came up. You respond to what is in front of you, which is lovely for whoever that is. The person waiting elsewhere sees only the silence, and cannot tell it from being forgotten."
        action:
          title: "Promise the later date"
          body: "When you are about to name a day, think how long a similar job really took last time and quote that. Put it in your calendar before the conversation ends. Most people would far sooner hear Friday and get Friday than hear Tuesday and get Thursday."
          goal: { title: "Put a promise straight in my calendar", category: career, perWeek: 3 }
      - id: middle
        from: 3
        label: "Solid on the big promises"
        meaning: "You meet the commitments that matter most, while smaller ones sometimes slide."
        motifs: [bridge, windmill]
        insight:
          title: "It is the passing offers that escape"
          body: "Real deadlines get met. The ones that slip away are made in doorways: ‘I’ll send you that link’, ‘Let me ask about it’. They never reach a list, and they come back to you at odd moments, such as when you are brushing your teeth."
        action:
          title: "Sweep up the small promises"
          body: "Before the week ends, skim your sent messages and think back over your conversations for anything that began ‘I’ll’. Do the two-minute ones on the spot. For the others, give a new date or say honestly that you will not get to it."
          goal: { title: "Clear up my small promises", category: career, perWeek: 1 }
      - id: high
        from: 4.3
        label: "As good as your word"
        meaning: "When you say that something will be done, people can stop thinking about it."
        motifs: [cairn, lighthouse]
        insight:
          title: "Nobody ever has to chase you"
          body: "A promise, for you, is a fixed object that the rest of life must go round. People build their plans on it. You may sometimes lose sleep to meet a date that the other person picked at random and would have moved without a second thought."
        action:
          title: "Find out how firm the date is"
          body: "Before straining to deliver, ask, ‘When will you actually use this?’ If the answer is next week, agree a new time. A commitment that is changed openly and early has still been honoured, and your reputation can easily bear it."
          goal: { title: "Check whether a deadline is real", category: career, perWeek: 1 }

  - key: detail
    name: "Attention to detail"
    group: "Standards"
    description: "How much care you give to the small parts of a job."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Works in broad strokes"
        meaning: "You focus on the overall shape of a job more than its small parts."
        motifs: [balloon, birds]
        insight:
          title: "Finished in your mind already"
          body: "Once the main idea is right, your attention has left for the next thing. You cover a lot of ground that way. It is galling, then, when someone ignores the substance of your work to point out a wrong date or a missing attachment."
        action:
          title: "Check only your usual three"
          body: "Most people’s slips are the same few, repeated. Work out your own three, perhaps names, numbers and attachments, and stick them where you will see them. Look for those alone before you hand anything over. It should take less than a minute."
          goal: { title: "Check my work for my usual slips", category: career, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Careful on the big jobs"
        meaning: "You check closely when a job seems important, and move faster when it seems routine."
        motifs: [stepping-stones, heron]
        insight:
          title: "Errors hide in the easy jobs"
          body: "The big presentation gets read three times and is spotless. Your mistakes, when they come, turn up in the thing you have done a hundred times before. Familiar work feels safe, even when it involves an account number or someone’s address."
        action:
          title: "Make the familiar look strange"
          body: "Identify a routine task where a slip would be costly, and check it in an unaccustomed way. Read it aloud, start from the bottom or point at each figure in turn. The novelty makes you see what is there in place of what you expect."
          goal: { title: "Check a routine job with fresh eyes", category: career, perWeek: 2 }
      - id: high
        from: 4
        label: "Catches the small things"
        meaning: "You notice fine details and want each of them right."
        motifs: [heron, cairn]
        insight:
          title: "You cannot unsee it"
          body: "The crooked label and the total that is out by one seem to wave at you. You have probably saved colleagues from more embarrassment than they know. The hard part is that every flaw waves equally, whether it is in a contract or a note about sandwiches."
        action:
          title: "Ask what finish is wanted"
          body: "Before starting or reviewing something, find out whether it is a sketch, a working version or the final article. Match your checking to the answer, and let a sketch go out with its rough edges. Your eye is too valuable to spend on everything."
          goal: { title: "Let a rough draft stay rough", category: growth, perWeek: 2 }

  - key: principle
    name: "Going by the book"
    group: "Standards"
    description: "How strictly you hold to rules and full disclosure when bending would be easier."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Pragmatic about rules"
        meaning: "You judge rules and disclosures case by case, according to what they achieve."
        motifs: [reeds, path]
        insight:
          title: "You ask what the rule is for"
          body: "If a procedure seems to serve nobody, you find a way round it, and you see no need to report every wobble that you have already fixed. Things get unstuck as a result. Some rules, though, guard against a rare event that you have simply not met yet."
        action:
          title: "Try the daylight test"
          body: "Take one of your shortcuts and imagine describing it to the person it most affects. If that would be easy, suggest it as the official way. If you would want to leave parts out, or it touches on safety, go back to the long route."
          goal: { title: "Ask if a work shortcut is fair and safe", category: growth, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Firm on the rules that matter"
        meaning: "You have lines you will not cross, and some give on lesser things."
        motifs: [bridge, tree]
        insight:
          title: "The grey cases take the time"
          body: "Serious wrongs are easy for you to refuse, and trivial rules are easy to wink at. It is the ones between that follow you home: the flattering figure, the thing a customer did not think to ask. They usually come up when you are hurried and someone is waiting."
        action:
          title: "Draw the line beforehand"
          body: "Recall a recent moment at work that left you slightly uneasy, and decide at leisure what you would like to do next time. Prepare the sentence too, such as ‘I’d be happier if we mentioned that.’ It is much easier to say something you have already worded."
          goal: { title: "Think through one grey area", category: growth, perWeek: 1 }
      - id: high
        from: 4.3
        label: "Scrupulous at work"
        meaning: "You follow the rules and tell the whole story, even at a cost to yourself."
        motifs: [lighthouse, lantern]
        insight:
          title: "The same when nobody is looking"
          body: "You own up to errors that would never have been found, so when you say that something is fine, people believe it. Working among corner-cutters can be lonely for you. They may feel judged by your example even when you have said nothing at all."
        action:
          title: "Make the right way the easy way"
          body: "Where people keep skipping a proper step, ask with real curiosity what makes it a nuisance. Then help to remove that obstacle, perhaps with a shorter form or by keeping the equipment closer to hand. Convenience wins more converts than reminders do."
          goal: { title: "Make one proper step easier", category: career, perWeek: 1 }

  - key: independence
    name: "Working unguided"
    group: "Thinking and problem-solving"
    description: "How comfortably you work with little direction or feedback."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Likes a clear brief"
        meaning: "You work most confidently with guidance and regular feedback."
        motifs: [lantern, bridge]
        insight:
          title: "‘Just do what you think’ is no help"
          body: "You would sooner ask at the start than redo it all at the end, and so you rarely build the wrong thing. When the person with the answers is unavailable, though, you can stall, even on questions where your own guess would have been right."
        action:
          title: "Guess before you ask"
          body: "Each time you are about to check something, first note what you expect the answer to be. Then ask as usual and compare. After a few weeks you will know which kinds of question you can safely settle for yourself."
          goal: { title: "Note my own answer before asking", category: growth, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Runs with it once briefed"
        meaning: "Given a clear start, you can carry on alone with an occasional check."
        motifs: [path, stepping-stones]
        insight:
          title: "The wobble comes halfway"
          body: "You set off happily with a task and make good progress. Somewhere in the middle, with no word from anyone, you begin to wonder whether this is what they meant. A nod is all it takes to get you moving again, but it can feel silly to ask for one."
        action:
          title: "Book the nod in advance"
          body: "When you accept a longer job, arrange a five-minute look at it for about a third of the way through. Save your questions for then. Knowing that a check is coming lets you work boldly in the meantime, and any correction will still be cheap."
          goal: { title: "Arrange an early look at my work", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Needs little supervision"
        meaning: "You are comfortable setting your own course with little guidance."
        motifs: [boat, heron]
        insight:
          title: "You resurface when it is finished"
          body: "A vague request and a fortnight of silence suit you very well. You fill in the gaps with your own judgement and press on. Asking for help may occur to you rather late, sometimes after three hours on something a colleague knew by heart."
        action:
          title: "Borrow ten minutes of experience"
          body: "At the start of something unfamiliar, ask a person who has done it what they wish they had known. You are under no obligation to follow their route. You will simply set off on your own with the worst potholes already marked."
          goal: { title: "Ask someone who has done it before", category: growth, perWeek: 1 }

  - key: experimenting
    name: "Trying new methods"
    group: "Thinking and problem-solving"
    description: "How much you tinker with the way you do your own tasks."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Trusts proven methods"
        meaning: "You use what is known to work and see little need to reinvent it."
        motifs: [windmill, tree]
        insight:
          title: "The recipe is there for a reason"
          body: "You learn a sound method and get the same good result every time, while the tinkerers are still adjusting theirs. Anyone can pick up where you left off. You may also be patiently putting up with a clumsy step that stopped being necessary years ago."
        action:
          title: "Watch someone else do your task"
          body: "Ask a capable colleague to let you look over their shoulder during a job that you both do. Note any point where their way is quicker, and copy it. You get an improvement that has already been tested, with no experimenting required."
          goal: { title: "Pick up one trick from a colleague", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Tweaks methods as needed"
        meaning: "You improve a method when it starts to get in your way."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Irritation is your muse"
          body: "You leave things alone until they annoy you once too often, and then come up with a neat little fix. You probably do not think of that as creativity. Your workspace may be full of small inventions that nobody else has ever been shown."
        action:
          title: "Show off a small fix"
          body: "Take one of your home-made shortcuts, such as a template or a better order of steps, and pass it to someone with the same chore. Ask what they would add. An improvement that saves you five minutes could save the team an afternoon."
          goal: { title: "Share one of my shortcuts", category: career, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Forever finding a new way"
        meaning: "You enjoy inventing methods and seldom do a job the same way for long."
        motifs: [balloon, wildflowers]
        insight:
          title: "Two hours to save ten minutes"
          body: "Give you a repetitive job and you will soon be building a contraption to do it. Sometimes that pays off handsomely, and sometimes the fun was the payment. Anyone covering for you may find that the instructions describe a system you abandoned in spring."
        action:
          title: "Run it as a proper trial"
          body: "Change only one thing at a time, and say beforehand what it ought to improve. After a week, look at whether it did. Keep the winners and leave a note of them for others, then retire the rest without regret."
          goal: { title: "Check whether a new method helped", category: career, perWeek: 1 }

  - key: analysis
    name: "Getting to the cause"
    group: "Thinking and problem-solving"
    description: "How far you take a work problem apart before you fix it."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Fixes first, asks later"
        meaning: "You solve problems by trying things, and move on once they work."
        motifs: [waterfall, windmill]
        insight:
          title: "If it works, it works"
          body: "You have often got things running again while others are still drawing diagrams. For one-off problems, that is the efficient approach. It lets you down only with the kind that comes back, when a quick fix repeated every week quietly becomes part of your job."
        action:
          title: "Question a repeat visitor"
          body: "Think of a snag that you have dealt with at least three times. Ask what happened just before it on each occasion, and then what caused that. Ten minutes of detective work may get rid of it altogether."
          goal: { title: "Trace one recurring snag to its cause", category: career, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Digs in when puzzled"
        meaning: "You try the obvious answer first, and investigate if that fails."
        motifs: [lantern, stepping-stones]
        insight:
          title: "The first good explanation wins"
          body: "You think a problem through until you reach an account that makes sense, and then you act. Mostly that serves. The risk lies in how satisfying a plausible story feels, particularly when it blames the supplier or the system that everyone already dislikes."
        action:
          title: "Line up a second suspect"
          body: "Once you believe you know why something went wrong, make yourself come up with one other cause that would fit the same facts. Then find the quickest check that tells them apart. If you were right all along, you can proceed with more confidence."
          goal: { title: "Test a second explanation", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Takes problems apart"
        meaning: "You want to understand why something happens before you settle on a fix."
        motifs: [heron, lantern]
        insight:
          title: "Fixed is not the same as explained"
          body: "When a fault clears up by itself, everyone is pleased except you. You want the mechanism, which is why your solutions tend to last. In telling others, you may retrace the whole investigation when they were only hoping to hear what to do."
        action:
          title: "Start with the last page"
          body: "Next time you report on a problem, give your conclusion and your advice in the first two sentences. Then offer the reasoning to anyone who wants it. More people will act on your thinking, and the curious ones will still ask."
          goal: { title: "Give my conclusion first", category: career, perWeek: 2 }

items:
  - { scale: organiser, prompt: "In a team…", text: "I am the one who turns our talk into a list with dates." }
  - { scale: team-builder, prompt: "In a team…", text: "I draw quieter members into the conversation." }
  - { scale: challenger, prompt: "In a team…", text: "When everyone agrees quickly, I look for the catch." }
  - { scale: doer, prompt: "In a team…", text: "I have made a start while others are still discussing it." }
  - { scale: connector, prompt: "In a team…", text: "When we are stuck, I know someone elsewhere to ring." }
  - { scale: innovator, prompt: "In a team…", text: "Faced with a blank page, people turn to me for ideas." }
  - { scale: doer, prompt: "In a team…", text: "A large share of the hands-on work ends up being done by me." }
  - { scale: organiser, prompt: "In a team…", text: "People come to me to find out what is due when." }
  - { scale: innovator, prompt: "In a team…", text: "My suggestions take the discussion somewhere nobody expected." }
  - { scale: team-builder, prompt: "In a team…", text: "When two members fall out, I help them find a way back." }
  - { scale: connector, prompt: "In a team…", text: "I bring back news of what other groups are up to." }
  - { scale: challenger, prompt: "In a team…", text: "I raise the awkward point that others are avoiding." }
  - { scale: organiser, prompt: "In a team…", text: "I leave rotas and timetables to someone else.", reverse: true }
  - { scale: connector, prompt: "In a team…", text: "I have few dealings with anyone outside our own group.", reverse: true }
  - { scale: doer, prompt: "In a team…", text: "I am happiest leaving a meeting with a job to get on with." }
  - { scale: challenger, prompt: "In a team…", text: "I keep my doubts about a popular plan to myself.", reverse: true }
  - { scale: team-builder, prompt: "In a team…", text: "I make sure we stop to celebrate what went well." }
  - { scale: innovator, prompt: "In a team…", text: "I throw in possibilities before I know whether they would work." }
  - { scale: doer, prompt: "In a team…", text: "I hang back when practical jobs are being handed out.", reverse: true }
  - { scale: challenger, prompt: "In a team…", text: "I argue the other side to see whether our plan holds up." }
  - { scale: organiser, prompt: "In a team…", text: "I work out the order in which our jobs need doing." }
  - { scale: innovator, prompt: "In a team…", text: "I wait for others to come up with the ideas.", reverse: true }
  - { scale: connector, prompt: "In a team…", text: "I am the one who talks outsiders into helping us." }
  - { scale: team-builder, prompt: "In a team…", text: "I leave the group’s mood to look after itself.", reverse: true }
  - { scale: effort, text: "I set myself tougher targets than anyone else sets for me." }
  - { scale: sociability, text: "I get more done with people around me." }
  - { scale: detail, text: "I spot small errors that others have missed." }
  - { scale: pressure, text: "I think most clearly when the clock is against me." }
  - { scale: initiative, text: "I start on what needs doing before anyone mentions it." }
  - { scale: concern, text: "I notice when a colleague is quieter than usual." }
  - { scale: analysis, text: "I need to know why something broke, even after it is fixed." }
  - { scale: dependability, text: "I keep even the small promises I make in passing." }
  - { scale: leadership, text: "I enjoy being the person who makes the final call." }
  - { scale: adaptability, text: "A last-minute change of plan perks me up." }
  - { scale: persistence, text: "Each failed attempt makes me more determined." }
  - { scale: principle, text: "I report my own mistakes even when nobody would find them." }
  - { scale: cooperation, text: "I gladly switch to a colleague’s method to make things easier for them." }
  - { scale: independence, text: "A rough idea of what is wanted is all the guidance I need." }
  - { scale: composure, text: "My voice stays level when someone is being maddening." }
  - { scale: experimenting, text: "I try different ways of doing routine jobs, just to see." }
  - { scale: concern, text: "I put my own task aside to listen to someone’s troubles." }
  - { scale: effort, text: "Once my work meets the requirement, I am happy to stop.", reverse: true }
  - { scale: adaptability, text: "I feel at home with a new tool or system almost at once." }
  - { scale: detail, text: "I go over names, dates and figures a second time." }
  - { scale: leadership, text: "I am relieved when someone else takes charge.", reverse: true }
  - { scale: persistence, text: "I stay with a slow, stubborn task long after others would drop it." }
  - { scale: composure, text: "People can tell from my face when I am annoyed.", reverse: true }
  - { scale: analysis, text: "I split a problem into parts and test them one by one." }
  - { scale: sociability, text: "My ideal working day is spent mostly alone.", reverse: true }
  - { scale: dependability, text: "I will rearrange my own plans to deliver on the day I said." }
  - { scale: experimenting, text: "I invent my own shortcuts for a job." }
  - { scale: initiative, text: "I wait to be asked before taking on something new.", reverse: true }
  - { scale: pressure, text: "I feel steady inside when several things go wrong together." }
  - { scale: principle, text: "I skip an official step if it seems pointless.", reverse: true }
  - { scale: independence, text: "I can carry on for weeks without anyone’s feedback." }
  - { scale: cooperation, text: "I cheerfully fit my timing around other people’s." }
  - { scale: persistence, text: "When a task stops moving, I switch to something more promising.", reverse: true }
  - { scale: leadership, text: "When a group is drifting, I tell people where we should head." }
  - { scale: detail, text: "If the overall result is right, I let little flaws go.", reverse: true }
  - { scale: effort, text: "I try to beat my own previous best." }
  - { scale: adaptability, text: "It takes me a good while to settle after my routine is changed.", reverse: true }
  - { scale: sociability, text: "I look for someone to talk to as I think a task through." }
  - { scale: experimenting, text: "I keep to the method I was first shown.", reverse: true }
  - { scale: composure, text: "I can be having a dreadful day without anyone guessing." }
  - { scale: dependability, text: "People have to remind me about things I said I would do.", reverse: true }
  - { scale: initiative, text: "I set up projects that nobody asked me for." }
  - { scale: cooperation, text: "I insist on my own way of doing things, even if it causes friction.", reverse: true }
  - { scale: principle, text: "I point out the drawbacks of my own proposal, even if that sinks it." }
  - { scale: pressure, text: "I get flustered when a lot is riding on the next few minutes.", reverse: true }
  - { scale: concern, text: "I remember what is going on in my colleagues’ lives." }
  - { scale: independence, text: "I like someone to confirm each stage before I go on.", reverse: true }
  - { scale: analysis, text: "I look for evidence before I accept the obvious explanation." }
